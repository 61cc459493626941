import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORIES = { browser: __dirname, phone: path.dirname(__dirname) };

/** Runs Expo's CLI on the browser entry in dev/ or on the phone entry, without its online services. */
export function spawnExpo(
  project: keyof typeof PROJECT_DIRECTORIES,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORIES[project],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}
