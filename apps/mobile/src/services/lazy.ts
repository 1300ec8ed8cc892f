import { createObservable, type Observable } from '@hair/client';
import { useEffect, useState } from 'react';
import { useObserved } from './app';

export interface Lazy<T> extends Observable<T | undefined> {
  load: () => Promise<T>;
}

/**
 * Something loaded once, on demand; a failed load can be tried again. Used in place of Suspense,
 * which keeps its fallback up for 300 ms however soon the code arrives.
 */
export function lazy<T>(fetch: () => Promise<T>): Lazy<T> {
  const { get, subscribe, set } = createObservable<T | undefined>(undefined);
  let pending: Promise<T> | undefined;
  const load = () =>
    (pending ??= fetch().then(
      (value) => {
        set(value);
        return value;
      },
      (error: unknown) => {
        pending = undefined;
        throw error;
      },
    ));
  return { get, subscribe, load };
}

/** The value, or undefined while it loads. A failure goes to the screen's error state. */
export function useLazy<T>(source: Lazy<T>): T | undefined {
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    source.load().catch((error: unknown) => setFailure({ error }));
  }, [source]);
  const value = useObserved(source);
  if (failure) throw failure.error;
  return value;
}
