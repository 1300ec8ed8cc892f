import { wrap, type Remote } from 'comlink';
import type { BarcodeReader } from './barcodes/barcodes.worker';
import type { FaceFinder } from './faces/faces.worker';
import type { TextReader } from './text/text.worker';

/**
 * Each job gets a worker of its own, ended with the job. That is the only way to give WebAssembly's memory back,
 * it stops a canceled job at once, and it leaves nothing behind of a model that failed to load.
 */
function jobsOn<Api>(start: () => Worker) {
  return async <Result>(
    job: (api: Remote<Api>) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> => {
    signal?.throwIfAborted();
    const worker = start();
    try {
      return await new Promise<Result>((resolve, reject) => {
        worker.addEventListener('error', () => reject(new Error('The reader did not load.')));
        signal?.addEventListener('abort', () =>
          reject(new DOMException('Reading was canceled.', 'AbortError')),
        );
        job(wrap<Api>(worker)).then(resolve, reject);
      });
    } finally {
      worker.terminate();
    }
  };
}

export const withBarcodeReader = jobsOn<BarcodeReader>(
  () => new Worker(new URL('./barcodes/barcodes.worker.ts', import.meta.url), { type: 'module' }),
);
export const withFaceFinder = jobsOn<FaceFinder>(
  () => new Worker(new URL('./faces/faces.worker.ts', import.meta.url), { type: 'module' }),
);
export const withTextReader = jobsOn<TextReader>(
  () => new Worker(new URL('./text/text.worker.ts', import.meta.url), { type: 'module' }),
);
