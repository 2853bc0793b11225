import { resolve } from 'node:path';
import { loadEnvFile } from './envFile';
import { serve } from './serve';
import { readSettings } from './settings';

async function main() {
  loadEnvFile();
  // The build puts this file in `dist/server`, beside `dist/web`.
  await serve({ ...readSettings(process.env), webRoot: resolve(__dirname, '../web') });
}

main().catch(({ message, cause }: Error) => {
  const reason = cause instanceof Error && cause.message ? `: ${cause.message}` : '';
  process.stderr.write(`Tuckbird cannot start.\n${message}${reason}\n`);
  process.exitCode = 1;
});
