import { run } from './run';

run('npm', ['run', '--silent', 'lint']);
run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
run('tsc', ['--noEmit']);
run('knip');
// Built once here, because tests that run side by side would each build it.
run('npm', ['run', '--silent', 'build']);
run('jest', ['--maxWorkers', '100%', '--selectProjects', 'node', 'ios', 'android']);
run('playwright', ['test', '--project', 'browser']);
