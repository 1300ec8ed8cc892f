import type { BarcodeFormat, SeenCode } from '@hair/core/barcodes';
import { readBarcodes, type ReadResult } from 'zxing-wasm/reader';
import { cornersOf, draw, evenly, viewAround } from '../view';

const FORMATS: Partial<Record<ReadResult['format'], BarcodeFormat>> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
};

async function scanAt(picture: ImageBitmap, angle: number): Promise<SeenCode[]> {
  const pixels = draw(picture, viewAround(cornersOf(picture), angle, evenly(1)));
  const results = await readBarcodes(pixels, { formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'] });
  return results.flatMap(({ text, format }) => (FORMATS[format] ? [{ text, format: FORMATS[format] }] : []));
}

export const scanPicture = (picture: ImageBitmap) => scanAt(picture, 0);
export const scanFrame = (frame: ImageBitmap, index: number) => scanAt(frame, ((index % 2) * Math.PI) / 4);
