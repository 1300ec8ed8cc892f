import { stat } from 'node:fs/promises';
import type { Findings, Kind } from './findings';
import { withReadersPage } from './readersPage';

export type Outcome<K extends Kind> = Findings[K] | { error: string };

/** Reads each file in turn. A file that cannot be read has an error for its outcome, and the rest go on. */
export function readPhotos<K extends Kind>(
  kind: K,
  files: readonly string[],
  report: (outcome: Outcome<K>, index: number) => void,
): Promise<void> {
  return withReadersPage(async (page) => {
    async function read(file: string): Promise<Outcome<K>> {
      const found = await stat(file).catch(() => undefined);
      if (!found?.isFile()) return { error: found ? 'This is not a file.' : 'There is no such file.' };
      await page.getByLabel('Photo').setInputFiles(file);
      return page.evaluate((chosen) => window.readChosenPhoto(chosen as K), kind);
    }
    for (const [index, file] of files.entries()) report(await read(file), index);
  });
}
