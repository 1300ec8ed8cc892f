import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createReader } from '@hair/core/labels';
import { expect, it } from 'vitest';
import { checkLine } from './check';

const reader = createReader();
const cases = readFileSync(new URL('label-cases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n');

it.each(cases.map((line) => [JSON.parse(line).kind, line]))('reads a label with %s', (_, line) => {
  const { verdict, flags, items } = checkLine(line, reader);
  expect({ verdict, flags, lastPosition: items.at(-1).position }).toEqual(JSON.parse(line).expect);
});

it('takes a dislike as a family, an ingredient or a word', () => {
  const ingredientText = 'Water, Sodium Laureth Sulfate, Glycerin, Mentha Piperita Oil, Beeswax';
  const profile = { disliked: ['Sulphates', 'glycerine', 'peppermint', 'wax'] };
  const { flags } = checkLine(JSON.stringify({ ingredientText, profile }), reader);
  expect(flags.map(({ position }) => position)).toEqual([2, 3, 4, 5]);
});

it('answers every line, naming the ones that it cannot read', () => {
  const input =
    '\ufeff{"ingredientText":"Aqua, Keratin","brand":"x"}\r\n\r\n{"text":"Aqua"}\r\n{"ingredientText":"Aqua"}';
  const run = spawnSync(process.execPath, ['--import', 'tsx', 'tools/check-labels/main.ts', '-'], {
    input,
    encoding: 'utf8',
  });
  expect(
    run.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      verdict: 'avoid',
      items: [
        { position: 1, text: 'Aqua', name: 'Water', tags: ['moisture'] },
        { position: 2, text: 'Keratin', name: 'Keratin', tags: ['protein'] },
      ],
      flags: [{ code: 'protein', position: 2 }],
    },
    { error: expect.stringContaining('Line 3: ingredientText') },
    expect.objectContaining({ verdict: 'good' }),
  ]);
  expect(run.status).toBe(1);
});
