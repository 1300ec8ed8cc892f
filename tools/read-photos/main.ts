import path from 'node:path';
import { KINDS, type Findings } from './findings';
import { readPhotos } from './read';

const USAGE = `Usage: npm run -s read-photos -- ${KINDS.join('|')} FILE…

Runs the web app's own readers in Chromium and prints one line of JSON for each file:
  labels    {"file","text"}
  barcodes  {"file","code"}, with null for no code
  faces     {"file","faces":[{"x","y","width","height"}]}, in pixels of the upright photo
The line of a file that cannot be read also has "error", and the exit status is 1.`;

const NOTHING: Findings = { labels: { text: '' }, barcodes: { code: null }, faces: { faces: [] } };

function fail(message: string, status = 1) {
  console.error(message);
  process.exitCode = status;
}

const [first, ...files] = process.argv.slice(2);
const kind = KINDS.find((known) => known === first);

if (first === '--help' || first === '-h') console.log(USAGE);
else if (!kind || files.length === 0) fail(USAGE, 2);
else {
  // npm runs scripts in the repository's root, and keeps the folder that they were called from in INIT_CWD.
  const paths = files.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  await readPhotos(kind, paths, (outcome, index) => {
    const file = files[index] ?? '';
    console.log(JSON.stringify({ file, ...NOTHING[kind], ...outcome }));
    if ('error' in outcome) fail(`${file}: ${outcome.error}`);
  }).catch((error: unknown) => fail(error instanceof Error ? error.message : String(error)));
}
