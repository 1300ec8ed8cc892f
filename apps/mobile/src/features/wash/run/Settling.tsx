import { BLINK_MS } from '@hair/core/wash';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../ui';

/**
 * For buttons that appear right under her finger. For a blink they lie under a clear cover,
 * which takes the second half of a wet double tap. A new `after` lays the cover again.
 */
export function Settling({ after = 0, children }: { after?: string | number; children: ReactNode }) {
  const [settled, setSettled] = useState<typeof after>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(after), BLINK_MS);
    return () => clearTimeout(timer);
  }, [after]);
  return (
    <Stack gap={8}>
      {children}
      {settled !== after && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </Stack>
  );
}
