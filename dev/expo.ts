import { spawn } from 'node:child_process';

/** Runs Expo's development server in this terminal. Each process ends when the other does. */
export function startExpo(args: string[], env: Record<string, string>): void {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  process.once('SIGTERM', () => expo.kill());
  expo.once('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });
}
