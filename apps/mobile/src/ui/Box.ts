import type { BoxProps } from './host';
import { useTheme } from './theme';

/** A `View` that only lays out and draws. */
export const Box = (props: BoxProps) => useTheme().box(props);
