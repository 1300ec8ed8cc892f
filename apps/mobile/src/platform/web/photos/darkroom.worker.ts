import fontUrl from '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2?url';
import engineUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { expose } from 'comlink';
import { createDarkroom } from '../../../services/photos/darkroom';
import { download } from '../readers/download';
import { startCanvasKit } from './canvasKit';

const started = startCanvasKit(
  engineUrl,
  download(fontUrl).then(async (font) => new Uint8Array(await font.arrayBuffer())),
);

const darkroom = {
  ...createDarkroom(() => started),
  async ready() {
    await started;
  },
};
export type WorkerDarkroom = typeof darkroom;

expose(darkroom);
