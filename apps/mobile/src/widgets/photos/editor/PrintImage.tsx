import { memo, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Print } from '../../../ports/photos';
import { dataUri } from '../../../services/photos/pipeline';

/** Fills its parent. Without a label it is decoration. */
export const PrintImage = memo(function PrintImage({ print, label }: { print: Print; label?: string }) {
  const source = useMemo(() => ({ uri: dataUri(print.bytes) }), [print]);
  return (
    <Image
      source={source}
      accessible={Boolean(label)}
      aria-label={label}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
});
