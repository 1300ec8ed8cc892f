import { boxAround, type PrintedLine } from '@hair/core/recognition';

export function lengthOf({ path }: PrintedLine): number {
  const { width, height } = boxAround(path);
  return Math.hypot(width, height);
}

/** The median height, by length of print, so that a logo or a stray mark counts for little. */
export function usualHeight(lines: readonly PrintedLine[]): number {
  let remaining = lines.reduce((sum, line) => sum + lengthOf(line), 0) / 2;
  return (
    [...lines].sort((a, b) => a.height - b.height).find((line) => (remaining -= lengthOf(line)) <= 0)
      ?.height ?? 0
  );
}
