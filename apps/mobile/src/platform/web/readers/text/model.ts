/** One of the two PP-OCR networks: the one that marks lines of print, or the one that reads a line. */
export type Model = (pixels: ImageData) => Promise<Float32Array>;

/** What both networks take: a blue, a green and a red plane, each from -1 to 1. */
export function toPlanes({ data, width, height }: ImageData): Float32Array {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let pixel = 0; pixel < area; pixel++) {
      planes[plane * area + pixel] = (data[4 * pixel + 2 - plane] ?? 0) / 127.5 - 1;
    }
  }
  return planes;
}
