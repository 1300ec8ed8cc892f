import { describe, expect, it } from 'vitest';
import { inReadingOrder, mergeFaces, readAnyWayUp, rotate } from '.';

const piece = (text, from, to, y, bend = () => 0) => ({
  text,
  height: 20,
  path: Array.from({ length: 11 }, (_, step) => from + ((to - from) * step) / 10).map((x) => ({
    x,
    y: y + bend(x),
  })),
});
const read = (pieces) =>
  inReadingOrder([...pieces].reverse()).map((row) => row.map(({ text }) => text).join(' '));

describe('inReadingOrder', () => {
  it.each([0, 20, 90, 180, 270])('follows broken lines around a bottle turned %i degrees', (degrees) => {
    const smile = (x) => -((x - 300) ** 2) / 1500;
    const pieces = [
      piece('a', 0, 120, 100, smile),
      piece('b', 160, 600, 100, smile),
      piece('c', 0, 440, 124, smile),
      piece('d', 490, 600, 124, smile),
      piece('e', 0, 90, 148, smile),
    ].map((each) => ({ ...each, path: each.path.map((point) => rotate(point, (degrees * Math.PI) / 180)) }));
    expect(read(pieces)).toEqual(['a b', 'c d', 'e']);
  });

  it('finishes one column before the next', () => {
    const rows = [0, 1, 2].flatMap((n) => [
      piece(`left${n}`, 0, 300, 24 * n),
      piece(`right${n}`, 340, 600, 24 * n),
    ]);
    expect(read(rows)).toEqual(['left0', 'left1', 'left2', 'right0', 'right1', 'right2']);
  });

  it('keeps a list together when it wraps around other print', () => {
    const rows = [0, 1, 2].flatMap((n) => [
      piece(`list${n}`, 0, 400, 24 * n),
      piece(`aside${n}`, 440, 600, 24 * n),
    ]);
    expect(read([...rows, piece('list3', 0, 600, 72)]).slice(0, 4)).toEqual([
      'list0',
      'list1',
      'list2',
      'list3',
    ]);
  });
});

describe('readAnyWayUp', () => {
  const line = (text, y) => ({
    text,
    corners: [
      { x: 0, y },
      { x: 400, y },
      { x: 400, y: y + 20 },
      { x: 0, y: y + 20 },
    ],
  });
  const label = [line('Cetyl Alcohol, Citric Acid', 24), line('Ingredients: Water, Glycerin,', 0)];
  const nonsense = [line("p!oV o!J1!O 'loyoolV l^1aO 'u!Jao^l9 'Ja1eM :s1ua!paJ6ul and more", 0)];

  it.each([
    [0, 1],
    [90, 2],
    [270, 3],
    [180, 4],
  ])('reads a label that needs %i degrees in %i tries', async (needed, tries) => {
    const asked = [];
    const recognize = async (degrees) => (asked.push(degrees), degrees === needed ? label : nonsense);
    expect(await readAnyWayUp(recognize, () => {})).toBe(
      'Ingredients: Water, Glycerin,\nCetyl Alcohol, Citric Acid',
    );
    expect(asked).toHaveLength(tries);
  });

  it('picks the best turn for a label too short to be sure of', async () => {
    const recognize = async (degrees) => (degrees === 180 ? [line('100% Shea Butter', 0)] : nonsense);
    expect(await readAnyWayUp(recognize, () => {})).toBe('100% Shea Butter');
  });

  it('gives no text, and finishes its progress, when there is no print', async () => {
    const progress = [];
    expect(
      await readAnyWayUp(
        async () => [],
        (fraction) => progress.push(fraction),
      ),
    ).toBe('');
    expect(progress).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });
});

describe('mergeFaces', () => {
  const face = (x, y, side, score) => ({ box: { x, y, width: side, height: side }, score });

  it('keeps the surest sighting of each of two faces that touch', () => {
    const [hers, friends] = [face(0, 0, 100, 0.9), face(85, 10, 100, 0.8)];
    expect(mergeFaces([face(8, 5, 104, 0.7), friends, hers, face(30, 30, 20, 0.6)])).toEqual([hers, friends]);
  });

  it('never lets a part of a face displace the whole', () => {
    const whole = face(0, 0, 100, 0.6);
    expect(mergeFaces([whole, face(30, 30, 30, 0.9)])).toContain(whole);
  });
});
