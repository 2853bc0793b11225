import { pathToFileURL } from 'node:url';
import { loadEnvFile } from '@/server/envFile';
import { isConfigured } from './configured';
import { run } from './run';

loadEnvFile();
run('npm', ['run', '--silent', 'build']);

const entry = isConfigured(process.env) ? 'dist/server/main.js' : 'dev/start.ts';
void import(pathToFileURL(entry).href);
