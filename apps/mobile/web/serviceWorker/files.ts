// Every version keeps its files in one cache, under names that change with their content. So a new version
// fetches only what differs, and a tab that still runs an older one finds all of its own.

declare const self: { __WB_MANIFEST: { url: string; revision: string | null }[] };

const CACHE = 'hair-app';
const AT_ONCE = 6;
export const PAGE = '/index.html';

/** This version's files: each path, and its key in the cache. */
const keys = new Map(
  self.__WB_MANIFEST.map(({ url, revision }) => [`/${url}`, revision ? `/${url}?${revision}` : `/${url}`]),
);

const isAsset = (path: string) => path.startsWith('/assets/');
const isShell = (path: string) => !isAsset(path) || /\.(m?js|css)$|-latin-(?!ext-).*\.woff2$/.test(path);

/** The page, all code and the Latin fonts. */
export const shell = [...keys.keys()].filter(isShell);
/** Mostly WebAssembly and models, ten times the size of the shell. */
export const extras = [...keys.keys()].filter((path) => !isShell(path));

export const isOurs = (path: string) => isAsset(path) || keys.has(path);

const keyOf = (path: string) => keys.get(path) ?? path;
const cached = (path: string) => caches.match(keyOf(path), { cacheName: CACHE, ignoreVary: true });

async function storedKeys(): Promise<Set<string>> {
  const requests = await (await caches.open(CACHE)).keys();
  return new Set(requests.map(({ url }) => url.slice(location.origin.length)));
}

export async function missing(paths: readonly string[]): Promise<string[]> {
  const stored = await storedKeys();
  return paths.filter((path) => !stored.has(keyOf(path)));
}

/** During a release the server may answer with another version's page, whose code this one would lack. */
async function isOwnPage(response: Response): Promise<boolean> {
  const needed = (await response.text()).match(/\/assets\/[^"]+/g);
  return needed?.every((path) => keys.has(path)) ?? false;
}

async function store(path: string, response: Response) {
  if (!response.ok || (path === PAGE && !(await isOwnPage(response.clone())))) {
    throw new Error(`The server did not send this version's ${path}.`);
  }
  await (await caches.open(CACHE)).put(keyOf(path), response);
}

/** Fetches those that are missing. What arrived before a failure stays, so the next try carries on from there. */
export async function keep(paths: readonly string[], atOnce = AT_ONCE) {
  const queue = (await missing(paths)).values();
  async function work() {
    for (const path of queue) await store(path, await fetch(path, { priority: 'low' }));
  }
  await Promise.all(Array.from({ length: atOnce }, work));
}

/** From the cache, or else from the server, keeping it for next time. */
export async function serve(path: string, event: ExtendableEvent): Promise<Response> {
  const held = await cached(path);
  if (held) return held;
  const response = await fetch(path);
  // A full device can still use it this once.
  event.waitUntil(store(path, response.clone()).catch(() => undefined));
  return response;
}

export async function dropOtherVersions() {
  const cache = await caches.open(CACHE);
  const own = new Set(keys.values());
  for (const key of await storedKeys()) if (!own.has(key)) await cache.delete(key);
}
