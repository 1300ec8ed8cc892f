import { yAt } from '@hair/core/recognition';
import { describe, expect, it } from 'vitest';
import { createDecoder } from './decode';
import { traceLines } from './trace';

describe('traceLines', () => {
  const [width, height] = [400, 120];
  const mapOf = (isPrint) => ({
    width,
    height,
    likelihood: new Float32Array(width * height).map((_, at) =>
      Number(isPrint(at % width, Math.floor(at / width) + 0.5)),
    ),
  });
  const curve = (line, x) => 60 + 20 * line - (x - 200) ** 2 / 1000;
  const onCurves = (x, y) => [0, 1].some((line) => Math.abs(y - curve(line, x)) < 5);

  it.each([
    ['apart', onCurves],
    ['where a smudge joins them', (x, y) => onCurves(x, y) || (Math.abs(x - 200) < 15 && y > 60 && y < 80)],
  ])('follows two bent lines %s', (_, isPrint) => {
    const lines = traceLines(mapOf(isPrint));
    expect(lines).toHaveLength(2);
    for (const [index, { path }] of lines.entries()) {
      for (const x of [1, 100, 200, 300, 399])
        expect(Math.abs(yAt(path, x) - curve(index, x))).toBeLessThan(1.5);
    }
  });

  it('ignores specks', () => expect(traceLines(mapOf((x, y) => x % 50 < 3 && y % 40 < 3))).toEqual([]));
});

describe('createDecoder', () => {
  const classes = ['nothing', 'o', 'i', 'l', '，', '口', 'space'];
  const decode = createDecoder('o\ni\nl\n，\n口\n');
  const read = (...steps) =>
    decode(steps.map((step) => Float32Array.from(classes, (name) => step[name] ?? 0))).text;

  it('writes a lingering letter once and a double twice', () => {
    expect(read({ o: 1 }, { o: 1 }, { l: 1 }, { nothing: 0.6, l: 0.4 }, { l: 1 })).toBe('oll');
  });

  it('keeps to the characters of labels', () => expect(read({ 口: 0.7, o: 0.3 }, { '，': 1 })).toBe('o,'));

  it('keeps a letter and a space that the model only half sees', () => {
    expect(read({ o: 1 }, { nothing: 0.8, space: 0.2 }, { nothing: 0.4, i: 0.35, l: 0.25 })).toBe('o i');
  });
});
