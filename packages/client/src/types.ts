import type { Member } from '@hair/core/accounts';
import type { InputOf, ResponseOf, Route } from '@hair/core/api';
import type { DataOf, Kind, Saved } from '@hair/core/records';
import type { Observable } from './observable';

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Both calls throw `RefusedError` or `UnreachableError`. */
export interface Api {
  /** The API's address with its prefix, and no trailing slash. */
  baseUrl: string;
  call<R extends Route>(route: R, input: InputOf<R>, options?: CallOptions): Promise<ResponseOf<R>>;
  /** As `call`, for a route whose body is a file. */
  upload<R extends Route>(
    route: R,
    input: InputOf<R>,
    file: { bytes: Uint8Array; type: string },
    options?: CallOptions,
  ): Promise<ResponseOf<R>>;
}

/** Her synced records. A write validates, shows at once and resolves when stored; if storing fails it is undone and rejects. */
export interface Records {
  /** In no particular order. A record keeps its object identity until it changes. */
  observe<K extends Kind>(kind: K): Observable<readonly Saved<DataOf<K>>[]>;
  get<K extends Kind>(kind: K, id: string): Saved<DataOf<K>> | undefined;
  /** Resolves to the new id. */
  create<K extends Kind>(kind: K, data: DataOf<K>): Promise<string>;
  /** Creates or overwrites a record whose id the caller chooses. */
  put<K extends Kind>(kind: K, id: string, data: DataOf<K>): Promise<void>;
  update<K extends Kind>(kind: K, id: string, changes: Partial<DataOf<K>>): Promise<void>;
  /** Permanent: the id can never be used again. */
  remove(kind: Kind, id: string): Promise<void>;
}

/** A small JSON value that stays on this device, readable without waiting. */
export interface LocalValue<T> extends Observable<T | undefined> {
  set: (value: T | undefined) => Promise<void>;
}

/** Larger JSON data that stays on this device and is read only when asked for. */
export interface LocalCollection<T> {
  readAll(): Promise<Map<string, T>>;
  /** One transaction. `undefined` removes a key. */
  write(entries: Iterable<[key: string, value: T | undefined]>): Promise<void>;
}

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'unreachable' | 'needs_password';
  /** Records and job items that the API has not yet acknowledged. */
  waiting: number;
  refused: readonly { kind: string; id: string; reason: string }[];
  /** This device has pulled to the end at least once, so a missing profile really is missing. */
  pulled: boolean;
  /** Set during a pull of several pages. */
  progress: { done: number; total: number } | null;
  lastSyncedAt: number | null;
  /** While `unreachable`, why the last round stopped: no signal, a busy server or a full device. */
  problem: string | null;
}

/** Queued work, such as uploads, that runs after records on every sync and shares its backoff. */
export interface SyncJob {
  run(): Promise<void>;
  waiting?: Observable<number>;
}

export interface Sync {
  status: Observable<SyncStatus>;
  /** Resolves, never rejecting, when a full round that began after the call has ended. Offers refused records again. */
  now(): Promise<SyncStatus>;
  addJob(job: SyncJob): void;
}

/** Records left on this device by an account that had her email, such as one that a backup lacked. */
export interface Earlier {
  accountId: string;
  count: number;
}

/** For whatever is kept by account id outside the store, such as photo files. Both may be run twice. */
export interface EarlierFiles {
  /** Copies or moves the earlier account's files into this one. Runs before its records arrive. */
  adopt(earlierAccountId: string): Promise<void>;
  /** Removes what the earlier account still has. Runs after adopting too. */
  discard(earlierAccountId: string): Promise<void>;
}

/** Everything of one member's on this device. */
export interface Account {
  id: string;
  member: Observable<Member>;
  /** Keeps the member that a route returned. Each sync also brings her up to date. */
  setMember(member: Member): Promise<void>;
  /** New with each sign-in. A job that sees it change sends everything again. */
  signInId: Observable<string>;
  api: Api;
  /** A token that is valid now, for the socket. */
  accessToken(): Promise<string>;
  records: Records;
  sync: Sync;
  /** The same object for the same key. */
  value<T>(key: string): LocalValue<T>;
  collection<T>(name: string): LocalCollection<T>;
  /** Aborts when the account closes. */
  closed: AbortSignal;
  /** Runs when her data leaves the device: a confirmed sign-out, or a deleted account. */
  onWipe(clear: () => Promise<void>): void;
  earlier: Observable<Earlier | null>;
  /** Merges the earlier records into this account, and queues them to be sent. */
  adoptEarlier(): Promise<void>;
  discardEarlier(): Promise<void>;
  onEarlier(files: EarlierFiles): void;
}

export interface Client {
  account: Observable<Account | null>;
  /** For public routes. */
  api: Api;
  /** A setting of the device itself, such as the theme, which outlasts a sign-out. */
  value<T>(key: string): LocalValue<T>;
  signUp(input: { displayName: string; email: string; password: string }): Promise<void>;
  signIn(input: { email: string; password: string }): Promise<void>;
  resetPassword(input: { email: string; code: string; password: string }): Promise<void>;
  /** Ends the sign-in and wipes the account from the device. Sync and ask her first. */
  signOut(): Promise<void>;
  /** Stops timers, listeners and requests, as quitting the app would. Erases nothing. */
  close(): void;
}
