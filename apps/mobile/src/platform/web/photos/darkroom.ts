import { ReadableError } from '@hair/client';
import { wrap, type Remote } from 'comlink';
import type { Darkroom } from '../../../ports/photos';
import type { WorkerDarkroom } from './darkroom.worker';

/** WebAssembly never gives memory back, so the worker is ended once she has stopped editing. */
const IDLE_MS = 60_000;

function startWorker() {
  const worker = new Worker(new URL('./darkroom.worker.ts', import.meta.url), { type: 'module' });
  const darkroom = wrap<WorkerDarkroom>(worker);
  const ready = new Promise<void>((resolve, reject) => {
    worker.addEventListener('error', reject);
    darkroom.ready().then(resolve, reject);
  }).catch((cause: unknown) => {
    throw new ReadableError('The photo editor didn’t load. Check your signal and try again.', { cause });
  });
  return { worker, darkroom, ready, jobs: 0, idleTimer: 0 };
}

let current: ReturnType<typeof startWorker> | undefined;

async function inWorker<T>(job: (darkroom: Remote<WorkerDarkroom>) => Promise<T>): Promise<T> {
  const running = (current ??= startWorker());
  const retire = () => {
    if (current === running) current = undefined;
  };
  clearTimeout(running.idleTimer);
  running.jobs++;
  try {
    await running.ready;
    return await job(running.darkroom);
  } catch (error) {
    retire();
    throw error;
  } finally {
    if (--running.jobs === 0) {
      running.idleTimer = window.setTimeout(() => {
        retire();
        running.worker.terminate();
      }, IDLE_MS);
    }
  }
}

/** Skia in a worker, so that a large photo never freezes the screen. */
export const darkroomInWorker: Darkroom & { warmUp: () => void } = {
  develop: (picture, recipe) => inWorker((darkroom) => darkroom.develop(picture, recipe)),
  sideBySide: (panels, headline) => inWorker((darkroom) => darkroom.sideBySide(panels, headline)),
  // If it fails, the first real job tries again and says why.
  warmUp: () => void inWorker(() => Promise.resolve()).catch(() => undefined),
};
