/// <reference lib="webworker" />
// Opens the app with no signal. It holds the app's own files and nothing of hers: the API passes it by.
import type { CopyReport, TabReport } from '../../src/platform/web/offlineCopy';
import { dropOtherVersions, extras, isOurs, keep, missing, PAGE, serve, shell } from './files';
import './notifications';

declare const self: ServiceWorkerGlobalScope;

/** The workers of two versions overlap during an update, and several tabs may ask at once. */
const alone = (work: () => Promise<void>) => navigator.locks.request('hair/app-files', work);

const isScreen = (path: string) => !/^\/(api|assets)(\/|$)|\.\w+$/.test(path);

async function install() {
  await keep(shell);
  // A device that had the readers stays on its version until this one can do as much offline, room permitting.
  const engines = extras.filter((path) => path.endsWith('.wasm'));
  if ((await missing(engines)).length < engines.length) {
    await keep(extras).catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'QuotaExceededError')) throw error;
    });
  }
  // Taking over reloads no tab. Each gets this version when it next starts.
  void self.skipWaiting();
}

/** Older files can go once the only tab that is open runs this version. */
async function tidy(current: Client) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (tabs.length === 1 && tabs[0]?.id === current.id && !installing && !waiting) await dropOtherVersions();
}

async function answer({ script, wantsExtras }: TabReport, tab: Client) {
  const current = shell.includes(script);
  const report = async () =>
    tab.postMessage({ current, complete: (await missing(extras)).length === 0 } satisfies CopyReport);

  await report();
  await alone(async () => {
    if (current) await tidy(tab);
    // One at a time, to leave room for her records. The tab asks again when the signal returns.
    if (wantsExtras) await keep([...shell, ...extras], 1).then(report, () => undefined);
  });
}

self.addEventListener('install', (event) => event.waitUntil(alone(install)));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('message', (event) => {
  if (event.source instanceof Client) event.waitUntil(answer(event.data as TabReport, event.source));
});

self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== 'GET' || origin !== location.origin) return;
  const path = mode === 'navigate' && isScreen(pathname) ? PAGE : pathname;
  if (isOurs(path)) event.respondWith(serve(path, event));
});
