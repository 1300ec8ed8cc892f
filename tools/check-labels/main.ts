import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { createReader } from '@hair/core/labels';
import { checkLine } from './check';

const USAGE = `Usage: npm run -s check-labels -- FILE

Reads JSON Lines from FILE (- for standard input) and prints one answer for each:
  {"ingredientText":"Water, Keratin","profile":{"proteinSensitive":"unsure","porosity":"low","disliked":["shea"]}}`;

function report(place: string, cause: unknown): string {
  const message = `${place}: ${cause instanceof Error ? cause.message : String(cause)}`;
  console.error(message);
  process.exitCode = 1;
  return message;
}

async function checkFile(file: string): Promise<void> {
  const reader = createReader();
  // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
  const input = file === '-' ? process.stdin : createReadStream(resolve(process.env.INIT_CWD ?? '', file));
  let number = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    number++;
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(checkLine(line.trim(), reader)));
    } catch (error) {
      // A bad line still gets a line, so that answers stay in step with the input.
      console.log(JSON.stringify({ error: report(`Line ${number}`, error) }));
    }
  }
}

// A command such as `head` closes the pipe once it has read enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

const [file, ...extra] = process.argv.slice(2);
if (file === '--help') console.log(USAGE);
else if (file === undefined || extra.length > 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else await checkFile(file).catch((error: unknown) => report(`Can't read ${file}`, error));
