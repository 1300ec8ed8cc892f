import { boxAround, centerOf, rotate, type Point, type Size } from '@hair/core/recognition';

/** A turned and scaled window on a picture. Its size is in its own pixels. */
export interface View extends Size {
  /** The point of the picture in the middle of the window. */
  center: Point;
  /** The direction in the picture, in radians, that runs left to right in the window. */
  angle: number;
  /** The window's pixels for each of the picture's, across and down. */
  zoom: Point;
}

export const evenly = (zoom: number): Point => ({ x: zoom, y: zoom });

export const cornersOf = ({ width, height }: Size): Point[] => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

/** The smallest view that shows the points with a margin, which is in the picture's pixels. */
export function viewAround(points: readonly Point[], angle: number, zoom: Point, margin = 0): View {
  const box = boxAround(points.map((point) => rotate(point, -angle)));
  return {
    center: rotate(centerOf(box), angle),
    angle,
    zoom,
    width: Math.max(1, Math.round((box.width + 2 * margin) * zoom.x)),
    height: Math.max(1, Math.round((box.height + 2 * margin) * zoom.y)),
  };
}

export function toPicture({ center, angle, zoom, width, height }: View, { x, y }: Point): Point {
  const offset = rotate({ x: (x - width / 2) / zoom.x, y: (y - height / 2) / zoom.y }, angle);
  return { x: center.x + offset.x, y: center.y + offset.y };
}

export function toView({ center, angle, zoom, width, height }: View, { x, y }: Point): Point {
  const offset = rotate({ x: x - center.x, y: y - center.y }, -angle);
  return { x: width / 2 + offset.x * zoom.x, y: height / 2 + offset.y * zoom.y };
}

/** The pixels of a view. `ground` shows past the picture's edge, and white behind a transparent picture. */
export function draw(picture: ImageBitmap, view: View, ground = 'gray'): ImageData {
  const context = new OffscreenCanvas(view.width, view.height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory left for a canvas.');
  context.fillStyle = ground;
  context.fillRect(0, 0, view.width, view.height);
  context.translate(view.width / 2, view.height / 2);
  context.scale(view.zoom.x, view.zoom.y);
  context.rotate(-view.angle);
  context.translate(-view.center.x, -view.center.y);
  context.fillStyle = 'white';
  context.fillRect(1, 1, picture.width - 2, picture.height - 2);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0);
  return context.getImageData(0, 0, view.width, view.height);
}
