// npm runs `prepare` after every install in a checkout, where a build would be a waste. It is also
// the only script run on a package installed from git, which is the case when npm was started elsewhere.
import { execSync } from 'node:child_process';
import { sep } from 'node:path';

const startedIn = process.env.INIT_CWD ?? process.cwd();
if (!(startedIn + sep).startsWith(process.cwd() + sep))
  execSync('npm run build', { stdio: 'inherit' });
