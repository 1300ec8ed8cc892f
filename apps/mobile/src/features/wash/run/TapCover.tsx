import { BLINK_MS } from '@hair/core/wash';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack } from '../../../ui';

interface Props {
  /** When she last tapped this spot, or 0 if she has not. Left out, it is the tap that brought the button here. */
  tappedAt?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** For a blink after a tap, lays a clear cover over a button to take the second half of a wet double tap. */
export function TapCover({ tappedAt = Infinity, style, children }: Props) {
  const [lifted, setLifted] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setLifted(tappedAt), BLINK_MS);
    return () => clearTimeout(timer);
  }, [tappedAt]);
  return (
    <Stack gap={8} style={[{ position: 'relative' }, style]}>
      {children}
      {tappedAt > lifted && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Stack>
  );
}
