import type { Model } from './model';

/** The recognizer answers once for each step of this many pixels. */
const STEP = 8;
/** It learned from a few words at a time, and drops letters from longer lines. Both of these are in steps. */
const WINDOW = 48;
const OVERLAP = 7;

function columns({ data, width, height }: ImageData, from: number, to: number): ImageData {
  const part = new ImageData(to - from, height);
  for (let y = 0; y < height; y++) {
    part.data.set(data.subarray(4 * (y * width + from), 4 * (y * width + to)), 4 * y * part.width);
  }
  return part;
}

/** The recognizer's answer for each step along a strip, read through overlapping windows. */
export async function recognizeSteps(strip: ImageData, model: Model): Promise<Float32Array[]> {
  const length = Math.floor(strip.width / STEP);
  const stride = Math.ceil(length / Math.ceil(length / WINDOW));
  const steps: Float32Array[] = [];
  for (let start = 0; start < length; start += stride) {
    const [from, to] = [Math.max(0, start - OVERLAP), Math.min(length, start + stride + OVERLAP)];
    const answer = await model(columns(strip, from * STEP, to * STEP));
    const size = answer.length / (to - from);
    for (let step = start; step < Math.min(length, start + stride); step++) {
      steps.push(answer.subarray((step - from) * size, (step - from + 1) * size));
    }
  }
  return steps;
}
