import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import engineUrl from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm?url';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { env, setBackend } from '@tensorflow/tfjs-core';
import { expose } from 'comlink';
import { openPicture } from '../download';
import { faceGraphUrl, faceWeightsUrl, meshGraphUrl, meshWeightsUrl } from '../modelFiles';
import { judgeFace, sightFaces } from './models';
import { searchForFaces } from './search';

// One build of the engine is enough: every browser with OffscreenCanvas has SIMD, and small models need no threads.
env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
setWasmPaths({
  'tfjs-backend-wasm.wasm': engineUrl,
  'tfjs-backend-wasm-simd.wasm': engineUrl,
  'tfjs-backend-wasm-threaded-simd.wasm': engineUrl,
});

const loadModel = (graphUrl: string, weightsUrl: string) =>
  loadGraphModel(graphUrl, { weightUrlConverter: () => Promise.resolve(weightsUrl) });

const finder = {
  async find(uri: string) {
    if (!(await setBackend('wasm'))) throw new Error('The face finder did not load.');
    const [picture, blazeFace, faceMesh] = await Promise.all([
      openPicture(uri),
      loadModel(faceGraphUrl, faceWeightsUrl),
      loadModel(meshGraphUrl, meshWeightsUrl),
    ]);
    return searchForFaces(picture, {
      sight: (square) => sightFaces(blazeFace, picture, square),
      judge: (square) => judgeFace(faceMesh, picture, square),
    });
  },
};
export type FaceFinder = typeof finder;

expose(finder);
