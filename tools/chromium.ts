import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

/** The browser that tests and tools drive: the CHROMIUM_PATH setting, else the first one on PATH. */
export function chromiumPath(): string {
  const { CHROMIUM_PATH: chosen, PATH = '' } = process.env;
  if (chosen) {
    if (existsSync(chosen)) return chosen;
    throw new Error(`CHROMIUM_PATH names ${chosen}, which does not exist.`);
  }
  const found = NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
  ).find((file) => existsSync(file));
  if (found) return found;
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
}
