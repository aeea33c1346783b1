import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

type Project = 'mobile' | 'dev';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export function folderOf(project: Project): string {
  return fileURLToPath(new URL(`../${project}`, import.meta.url));
}

/** Runs an Expo command to its end, and returns what it printed. */
export async function runExpo(project: Project, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: folderOf(project),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
  return stdout;
}
