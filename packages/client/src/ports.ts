import type { Clock } from '@hair/core/calendar';
import type { Unsubscribe } from './observable';

/** Texts by key. `undefined` stands for a key that is absent, or is to be removed. */
export type Entries = Map<string, string | undefined>;

/** Durable texts under path-like keys. A folder is the start of a key, up to and including a slash. */
export interface LocalStore {
  read(folder: string): Promise<Map<string, string>>;
  /** Reads `keys` and writes what `change` returns, all or nothing, with no other write in between. */
  update(keys: readonly string[], change: (current: Entries) => Entries): Promise<void>;
  /** Empties the folders, all or nothing. */
  clear(folders: readonly string[]): Promise<void>;
}

/** The first key that sorts after everything in a folder: "0" follows "/". */
export const folderEnd = (folder: string): string => `${folder.slice(0, -1)}0`;

/** Where a phone keeps the refresh token. */
export interface Keychain {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The keys that a tab wrote. */
export type StoreNews = readonly string[] | 'everything';

/** The other browser tabs that share this store and cookie. */
export interface Tabs {
  announce(news: StoreNews): void;
  listen(listener: (news: StoreNews) => void): Unsubscribe;
  /** Runs `work` while no other tab runs work of the same name. */
  lock<T>(name: string, work: () => Promise<T>): Promise<T>;
}

/** Calls `run` once after a delay. The result cancels it. */
export type Timer = (run: () => void, delayMs: number) => () => void;

export const systemTimer: Timer = (run, delayMs) => {
  const handle = setTimeout(run, delayMs);
  return () => clearTimeout(handle);
};

export interface ClientPorts {
  /** The server's origin, such as https://hair.example.com. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  store: LocalStore;
  /** A browser keeps the refresh token in a cookie that scripts cannot read. */
  refreshToken: Keychain | 'cookie';
  clock: Clock;
  /** Schedules syncs. */
  timer: Timer;
  /** Calls back when the app comes to the foreground or the connection returns. */
  onWake: (listener: () => void) => Unsubscribe;
  tabs?: Tabs;
  /** Asks the system not to evict the store. Called once there is an account to keep. */
  keepStorage?: () => void;
}
