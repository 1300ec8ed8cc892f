import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold: it is drawn just after the rest, so the screen answers a tap sooner. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
