import { scaleToFit } from '@hair/core/photos';
import type { Size } from '@hair/core/recognition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Leaves room for a handle that sits on the photo's edge. */
const MARGIN = 24;

interface Props {
  photo: Size;
  children: (shown: Size) => ReactNode;
}

/** A box of the photo's shape, as large as the room allows. */
export function Stage({ photo, children }: Props) {
  const [room, setRoom] = useState<Size>();
  const scale =
    room && scaleToFit(photo, { width: room.width - 2 * MARGIN, height: room.height - 2 * MARGIN });
  const shown =
    scale === undefined ? undefined : { width: photo.width * scale, height: photo.height * scale };
  return (
    <View
      testID="photo-stage"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {shown && <View style={shown}>{children(shown)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    userSelect: 'none',
  },
});
