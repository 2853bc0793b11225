import { expoExport } from './build/expo';
import { run } from './run';

run('npm', ['run', '--silent', 'build', 'server']);
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expoExport('dist/bundles', ['--platform', 'all', '--source-maps', ...bytecode]);
run('jest', ['--selectProjects', 'bundles']);
