import type { BoxProps } from './host';
import { useTheme } from './theme';

/** A `View` that only lays out and draws. */
export function Box(props: BoxProps) {
  const host = useTheme();
  return <host.Box {...props} />;
}
