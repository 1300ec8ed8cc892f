import * as z from 'zod';

/** A text field that may be left empty. */
export const blankAsNull = z.string().transform((typed) => typed.trim() || null);

// Not the comma in "1,2-Hexanediol", nor one inside brackets.
const SEPARATOR = /\n|(?:;|, )(?![^(\n]*\))/;

/** A text area with one entry on each line. A list typed with commas works too. */
export const linesOf = (entry: z.ZodString) =>
  z.string().transform((typed, context) => {
    const lines = typed
      .split(SEPARATOR)
      .map((line) => line.trim())
      .filter(Boolean);
    for (const line of lines) {
      const problem = entry.safeParse(line).error?.issues[0];
      if (problem) context.addIssue(`“${line.slice(0, 30)}”: ${problem.message}`);
    }
    return lines;
  });
