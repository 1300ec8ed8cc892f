import { createObservable, type ClientPorts } from '@hair/client';
import type { OfflineCopy } from '../../ports/offlineCopy';

/** What a tab tells the service worker. */
export interface TabReport {
  /** The path of its entry script, which names its version. */
  script: string;
  wantsExtras: boolean;
}

/** The worker's answer. */
export interface CopyReport {
  /** The tab runs the worker's version. */
  current: boolean;
  complete: boolean;
}

/** The first screen has the connection to itself for this long. */
const HEAD_START_MS = 1500;

export function keepOfflineCopy(onWake: ClientPorts['onWake']): OfflineCopy {
  const { serviceWorker } = navigator;
  const complete = createObservable(false);
  const newer = createObservable(false);
  const tab: TabReport = {
    script: document.querySelector('script[type="module"]')?.getAttribute('src') ?? '',
    wantsExtras: false,
  };

  const report = () => void serviceWorker.ready.then(({ active }) => active?.postMessage(tab));

  /** Fails with no signal, and is tried again on the next wake. */
  function refresh() {
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
    report();
  }

  serviceWorker.addEventListener('message', ({ data }: MessageEvent<CopyReport>) => {
    complete.set(data.complete);
    // After a hard reload a tab has no controller, and it is the copy that is behind.
    newer.set(!data.current && serviceWorker.controller !== null);
  });
  serviceWorker.addEventListener('controllerchange', report);
  setTimeout(refresh, HEAD_START_MS);
  onWake(refresh);

  return {
    complete,
    newer,
    fill() {
      tab.wantsExtras = true;
      report();
    },
    restart: () => location.reload(),
  };
}
