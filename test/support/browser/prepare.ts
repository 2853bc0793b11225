import { installChromiumIfMissing } from '@/scripts/chromium';
import { run } from '@/scripts/run';

export default function prepare() {
  installChromiumIfMissing();
  run('npm', ['run', '--silent', 'build', 'web']);
}
