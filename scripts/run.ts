import { spawnSync } from 'node:child_process';

/** Runs a command in the foreground. If it fails, this process ends with its exit code. */
export function run(command: string, args: string[] = [], env: Record<string, string> = {}): void {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // On Windows, npm and its packages' commands are batch files.
    shell: process.platform === 'win32',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
