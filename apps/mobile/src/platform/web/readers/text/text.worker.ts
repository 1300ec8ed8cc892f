import { expose } from 'comlink';
import engineScriptUrl from 'onnxruntime-web/ort-wasm-simd-threaded.mjs?url';
import engineUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { download, openPicture } from '../download';
import { charactersUrl, lineDetectorUrl, lineReaderUrl } from '../modelFiles';
import { createDecoder } from './decode';
import { findLines } from './findLines';
import { toPlanes, type Model } from './model';
import { readLines } from './readLines';
import { recognizeSteps } from './recognize';

env.wasm.wasmPaths = { wasm: engineUrl, mjs: engineScriptUrl };
env.logLevel = 'error';

/** How much of the wait is over after each step. */
const LOADED = 0.1;
const LINES_FOUND = 0.25;

async function loadModel(url: string): Promise<Model> {
  const session = await InferenceSession.create(await (await download(url)).arrayBuffer());
  return async (pixels) => {
    const x = new Tensor(toPlanes(pixels), [1, 3, pixels.height, pixels.width]);
    const [output] = Object.values(await session.run({ x }));
    return output?.data as Float32Array;
  };
}

const reader = {
  async read(uri: string, onProgress: (fraction: number) => void) {
    const [picture, detect, recognize, characters] = await Promise.all([
      openPicture(uri),
      loadModel(lineDetectorUrl),
      loadModel(lineReaderUrl),
      download(charactersUrl).then((file) => file.text()),
    ]);
    onProgress(LOADED);
    const lines = await findLines(picture, detect);
    onProgress(LINES_FOUND);
    const decode = createDecoder(characters);
    return readLines(
      picture,
      lines,
      async (strip) => decode(await recognizeSteps(strip, recognize)),
      (fraction) => onProgress(LINES_FOUND + (1 - LINES_FOUND) * fraction),
    );
  },
};
export type TextReader = typeof reader;

expose(reader);
