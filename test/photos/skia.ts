import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { startCanvasKit } from '../../apps/mobile/src/platform/web/photos/canvasKit';
import { createDarkroom } from '../../apps/mobile/src/services/photos/darkroom';

const { resolve } = createRequire(import.meta.url);

const started = startCanvasKit(
  resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  readFile(resolve('@fontsource/fraunces/files/fraunces-latin-600-normal.woff2')),
);

/** The app's own pipeline on real Skia, in Node. */
export const darkroom = createDarkroom(() => started);
