import { useDeferredValue, type ReactNode } from 'react';
import { Box } from './Box';

interface Props {
  /** The room to keep for it, where its arrival would move what is already drawn. */
  height?: number;
  children: ReactNode;
}

/** For what lies lower down: it is drawn just after the rest, so the screen answers a tap sooner. */
export function Later({ height, children }: Props) {
  if (useDeferredValue(true, false)) return children;
  return height !== undefined && <Box style={{ height }} />;
}
