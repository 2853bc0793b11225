import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { isConfigured } from './configured';
import { run } from './run';

if (existsSync('.env')) process.loadEnvFile();
run('npm', ['run', '--silent', 'build']);

const entry = isConfigured(process.env) ? 'dist/server/main.js' : 'dev/start.ts';
void import(pathToFileURL(entry).href);
