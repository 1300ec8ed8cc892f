import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import engineUrl from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm?url';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import { openPicture } from '../download';
import { faceGraphUrl, faceWeightsUrl } from '../model-files';
import { sightFaces } from './blazeface';
import { searchForFaces } from './search';

// One build of the engine is enough: every browser with OffscreenCanvas has SIMD, and a model this small needs no threads.
env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
setWasmPaths({
  'tfjs-backend-wasm.wasm': engineUrl,
  'tfjs-backend-wasm-simd.wasm': engineUrl,
  'tfjs-backend-wasm-threaded-simd.wasm': engineUrl,
});

async function loadModel() {
  if (!(await setBackend('wasm'))) throw new Error('The face finder did not load.');
  return loadGraphModel(faceGraphUrl, { weightUrlConverter: () => Promise.resolve(faceWeightsUrl) });
}

const finder = {
  async find(uri: string) {
    const [picture, model] = await Promise.all([openPicture(uri), loadModel()]);
    return searchForFaces(picture, (view) => sightFaces(model, picture, view));
  },
};
export type FaceFinder = typeof finder;

expose(finder);
