import { memo } from 'react';
import { Coil, Strands, type Color } from '../../ui';

const repeat = (times: number, draw: (index: number) => string) =>
  Array.from({ length: times }, (_, index) => draw(index)).join('');

const TWIST = (x: number) =>
  repeat(5, (turn) => `M${x + 7} ${4 + turn * 16}c7 14-8 18-14 27c-7-14 8-18 14-27`);
const BRAID = repeat(5, (turn) => `M-15 ${4 + turn * 15}q-7 13 19 20M15 ${11.5 + turn * 15}q7 13-19 20`);
const LOC = (x: number) =>
  `M${x - 5} 10a5 5 0 0 1 10 0v80a5 5 0 0 1-10 0Z${repeat(5, (band) => `M${x - 5} ${24 + band * 14}l10-4`)}`;
const KNOT =
  'M2 50a4 4 0 0 0-8 0a8 8 0 0 0 16 0a12 12 0 0 0-24 0a16 16 0 0 0 32 0a20 20 0 0 0-40 0a24 24 0 0 0 48 0';
const SMOOTH = repeat(4, (strand) => `M${strand * 12 - 16} 6c-14 30 8 56-4 88`);

/** By the words in a name, so that her own styles get one too. The first that fits wins. */
const DRAWINGS: [RegExp, string | undefined][] = [
  [/[ -]out\b/i, undefined],
  [/twist/i, TWIST(-13) + TWIST(13)],
  [/braid|cornrow|plait|knotless/i, BRAID],
  [/\blocs?\b/i, LOC(-17) + LOC(0) + LOC(17)],
  [/knot|\bbuns?\b|tuck/i, KNOT],
  [/press|blowout|sleek|straight/i, SMOOTH],
];

interface Props {
  name: string;
  height: number;
  color?: Color;
}

/** The texture of a style. Hair worn out is the coil. */
export const StyleDrawing = memo(function StyleDrawing({ name, ...look }: Props) {
  const path = DRAWINGS.find(([words]) => words.test(name))?.[1];
  return path ? <Strands path={path} {...look} /> : <Coil {...look} />;
});
