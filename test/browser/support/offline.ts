import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { WEB_ROOT } from './build';
import { test as base, button, expect, seen } from './fixtures';

async function stopWorkers(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('ServiceWorker.enable');
  await browser.send('ServiceWorker.stopAllWorkers');
}

/** With service workers, and a server of its own that can go away and come back with another version. */
export const test = base.extend({
  serviceWorkers: 'allow',

  api: [
    async ({ api }, use) => {
      let server = await api.startServer();
      const settings = { port: Number(new URL(server.url).port) };
      await use({
        ...api,
        url: server.url,
        stop: () => server.close(),
        async serve(webRoot = WEB_ROOT) {
          await server.close();
          server = await api.startServer({ settings, webRoot });
        },
      });
    },
    { scope: 'worker' },
  ],

  signal: async ({ api, context, watch }, use) => {
    watch.expectFailedRequests();
    await use({
      /** Cuts the connection and quits the app. Resolves to a new tab, with only the offline copy to go on. */
      async loseAndQuit() {
        await context.setOffline(true);
        await api.stop();
        const open = context.pages();
        const page = await context.newPage();
        await Promise.all(open.map((tab) => tab.close()));
        await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
        await stopWorkers(page);
        return page;
      },
      async regain() {
        await api.serve();
        await context.setOffline(false);
      },
    });
    await api.serve();
  },
});

export async function waitForOfflineCopy(page) {
  await page.goto('/me/sync');
  await expect(seen(page, 'Ready for no signal', { exact: true })).toBeVisible({ timeout: 60_000 });
}

/** A new worker may have to wait for the old one to fall asleep, which none does while a test is attached to it. */
export async function takeUpdate(page) {
  const offer = button(page, 'Update to the new version');
  await expect(async () => {
    if (await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      await stopWorkers(page);
    await expect(offer).toBeVisible({ timeout: 1000 });
  }).toPass();
  await offer.click();
}

export const cachedPaths = (page): Promise<string[]> =>
  page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.flat().map(({ url }) => new URL(url).pathname);
  });

/**
 * Writes a release in which every script has a new name, ending in `-next.js`. It leaves out the engines and
 * models, so only a device that kept its own can install it.
 */
export async function writeNextVersion(root: string) {
  await cp(WEB_ROOT, root, { recursive: true, filter: (file) => !/\.(wasm|onnx|bin)$/.test(file) });
  const assets = path.join(root, 'assets');
  const scripts = (await readdir(assets)).filter((name) => name.endsWith('.js'));
  const renamed = (name) => (scripts.includes(name) ? name.replace(/\.js$/, '-next.js') : name);

  for (const name of scripts) await rename(path.join(assets, name), path.join(assets, renamed(name)));
  for (const name of ['../index.html', '../sw.js', ...scripts.map(renamed)]) {
    const file = path.join(assets, name);
    const text = (await readFile(file, 'utf8')).replace(/(?<=\/)[\w.-]+\.js\b/g, renamed);
    await writeFile(file, text.replaceAll('"revision":"', '"revision":"next'));
  }
  return root;
}
