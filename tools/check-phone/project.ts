import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const repository = path.resolve(import.meta.dirname, '../..');
export const app = path.join(repository, 'apps/mobile');

/** Packages are looked for where the Gradle files say they are, so a move breaks this check too. */
export const installed = (file: string) => path.join(repository, 'node_modules', file);

/** Runs a program in the app's folder, as Xcode and Gradle do, and gives what it printed. */
export async function run(program: string, args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: app,
    env: { ...process.env, API_URL: 'https://hair.example.com' },
    maxBuffer: Infinity,
  });
  return stdout;
}

export const reactNative = (...args: string[]) =>
  run(process.execPath, [installed('react-native/cli.js'), ...args]);

export function expectNone(found: string[], problem: string) {
  if (found.length > 0) throw new Error([`${problem}:`, ...found].join('\n  '));
}
