import { rotate, yAt, type Point } from './geometry';

/** A printed line, or a piece of one. */
export interface PrintedLine {
  /** Runs along the middle of the letters, from the first to the last. */
  path: readonly Point[];
  height: number;
}

/** Pieces of one line, turned so that the print runs left to right. */
interface Row<T> extends PrintedLine {
  pieces: T[];
  start: Point;
  end: Point;
}

// Distances, in line heights.
const WORD_GAP = 1;
const WIDEST_GAP = 5;
const OFF_LINE = 0.45;
const PARAGRAPH_GAP = 2.5;

/** The way most of the print runs, in radians clockwise from left-to-right. */
export function printDirection(lines: readonly PrintedLine[]): number {
  let [across, down] = [0, 0];
  for (const { path } of lines) {
    const [start, end] = [path[0], path.at(-1)];
    if (!start || !end) continue;
    across += end.x - start.x;
    down += end.y - start.y;
  }
  return Math.atan2(down, across);
}

const slope = ({ path }: PrintedLine, from: number, to: number) =>
  (yAt(path, to) - yAt(path, from)) / (to - from);

function continues<T>(row: Row<T>, piece: Row<T>, all: readonly Row<T>[]): boolean {
  const height = Math.min(row.height, piece.height);
  const gap = piece.start.x - row.end.x;
  if (gap < -height || gap > WIDEST_GAP * height || Math.max(row.height, piece.height) > 2.2 * height)
    return false;

  // On a bottle a line bends, so follow its slope across the gap.
  const reach = 3 * height;
  const bend =
    (slope(row, row.end.x - reach, row.end.x) + slope(piece, piece.start.x, piece.start.x + reach)) / 2;
  if (Math.abs(row.end.y + bend * gap - piece.start.y) > OFF_LINE * height) return false;
  if (gap <= WORD_GAP * height) return true;

  // A wide gap is justified text or glare, unless neighbors start at the same place: then it is another column.
  const flush = all.filter(
    ({ start }) =>
      Math.abs(start.x - piece.start.x) < height / 2 && Math.abs(start.y - piece.start.y) < 4 * height,
  );
  return flush.length < 3;
}

function intoRows<T>(pieces: readonly Row<T>[]): Row<T>[] {
  const rows: Row<T>[] = [];
  for (const piece of [...pieces].sort((a, b) => a.start.x - b.start.x)) {
    const [row] = rows.filter((each) => continues(each, piece, pieces)).sort((a, b) => b.end.x - a.end.x);
    if (row) {
      row.pieces = [...row.pieces, ...piece.pieces];
      row.path = [...row.path, ...piece.path];
      row.end = piece.end;
    } else rows.push({ ...piece });
  }
  return rows;
}

/** How much width two rows share, and how far the second lies below the first there. */
function stacking<T>(upper: Row<T>, lower: Row<T>) {
  const [from, to] = [Math.max(upper.start.x, lower.start.x), Math.min(upper.end.x, lower.end.x)];
  return { shared: to - from, drop: yAt(lower.path, (from + to) / 2) - yAt(upper.path, (from + to) / 2) };
}

/** Of the rows on the next line down (1) or up (-1), the one that shares the most width with this row. */
function neighbor<T>(row: Row<T>, rows: readonly Row<T>[], way: 1 | -1): Row<T> | undefined {
  const near = rows
    .map((other) => ({ other, ...(way === 1 ? stacking(row, other) : stacking(other, row)) }))
    .filter(({ shared, drop }) => shared > 0 && drop > 0 && drop < PARAGRAPH_GAP * row.height);
  const nearest = Math.min(...near.map(({ drop }) => drop));
  return near.filter(({ drop }) => drop < nearest + row.height / 2).sort((a, b) => b.shared - a.shared)[0]
    ?.other;
}

/** Sorts rows from the top, each after all that lie over it, and finishes a column before starting the next. */
function fromTheTop<T>(rows: readonly Row<T>[]): Row<T>[] {
  const over = (row: Row<T>) =>
    rows.filter((other) => {
      const { shared, drop } = stacking(other, row);
      return shared > 0 && drop > 0;
    });
  const waiting = new Map([...rows].sort((a, b) => a.start.y - b.start.y).map((row) => [row, over(row)]));
  const ordered: Row<T>[] = [];
  for (;;) {
    const last = ordered.at(-1);
    const below = last && neighbor(last, rows, 1);
    const sameParagraph = below && waiting.has(below) && neighbor(below, rows, -1) === last;
    const free = [...waiting]
      .filter(([, above]) => !above.some((row) => waiting.has(row)))
      .map(([row]) => row);
    const [next] = sameParagraph
      ? [below]
      : [...free.sort((a, b) => a.start.x - b.start.x), ...waiting.keys()];
    if (!next) return ordered;
    ordered.push(next);
    waiting.delete(next);
  }
}

/** Groups the pieces that a detector found into whole lines, in the order that a person reads them. */
export function inReadingOrder<T extends PrintedLine>(lines: readonly T[]): T[][] {
  const direction = printDirection(lines);
  const pieces = lines.flatMap((line): Row<T>[] => {
    const path = line.path.map((point) => rotate(point, -direction)).sort((a, b) => a.x - b.x);
    const [start, end] = [path[0], path.at(-1)];
    return start && end ? [{ pieces: [line], path, height: line.height, start, end }] : [];
  });
  return fromTheTop(intoRows(pieces)).map((row) => row.pieces);
}
