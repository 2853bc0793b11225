import { run } from './run';

run('npm', ['run', '--silent', 'lint']);
run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
run('tsc', ['--noEmit']);
run('knip');
run('jest', ['--maxWorkers', '100%', '--selectProjects', 'node', 'ios', 'android']);
run('playwright', ['test', '--project', 'browser']);
