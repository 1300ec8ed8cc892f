export type Unsubscribe = () => void;

/** A value that can be watched. `get` returns the same reference until it changes. Both work unbound. */
export interface Observable<T> {
  get: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createObservable<T>(initial: T): Observable<T> & { set: (value: T) => void } {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
  };
}
