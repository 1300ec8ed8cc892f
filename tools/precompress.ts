// Writes a .br and a .gz beside each file of a build, for the server to send as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const ALREADY_COMPRESSED = /\.(br|gz|png|jpe?g|webp|woff2?)$/;
/** Brotli's best setting would take minutes over the models and WebAssembly. */
const BEST_QUALITY_UP_TO = 2_000_000;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: bytes.length > BEST_QUALITY_UP_TO ? 6 : 11 };
  const [br, gz] = await Promise.all([promisify(brotliCompress)(bytes, { params }), promisify(gzip)(bytes)]);
  for (const [extension, packed] of Object.entries({ br, gz })) {
    if (packed.length < bytes.length) await writeFile(`${file}.${extension}`, packed);
  }
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: precompress FOLDER');

const entries = await readdir(folder, { recursive: true, withFileTypes: true });
await Promise.all(
  entries
    .filter((entry) => entry.isFile() && !ALREADY_COMPRESSED.test(entry.name))
    .map((entry) => compress(path.join(entry.parentPath, entry.name))),
);
