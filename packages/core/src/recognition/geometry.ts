import { linearRegression, linearRegressionLine } from 'simple-statistics';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in a picture's pixels, from its top left corner. */
export interface Box extends Point, Size {}

/** Turns a point about the origin. With y pointing down, a positive angle is clockwise. */
export function rotate({ x, y }: Point, radians: number): Point {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const centerOf = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

/** The y of a path that runs left to right. Past its ends the path continues level. */
export function yAt(path: readonly Point[], x: number): number {
  let before: Point | undefined;
  for (const point of path) {
    if (point.x >= x) {
      return before ? before.y + ((point.y - before.y) * (x - before.x)) / (point.x - before.x) : point.y;
    }
    before = point;
  }
  return before?.y ?? 0;
}

/** The straight line that best fits the points, as y for a given x. */
export const fitLine = (points: readonly Point[]): ((x: number) => number) =>
  linearRegressionLine(linearRegression(points.map(({ x, y }) => [x, y])));
