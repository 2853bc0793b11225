import { run } from '../run';

export const expoExport = (folder: string, args: string[]) =>
  run('expo', ['export', '--output-dir', folder, ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
  });
