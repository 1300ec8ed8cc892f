import type { Point } from '@hair/core/recognition';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { TARGET } from '../../../ui';

interface Props<T> extends Pick<ViewProps, 'style' | 'children' | 'testID'> {
  value: T;
  /** Given the value as it was when she took hold, and how far she has moved since. */
  onDrag: (from: T, by: Point) => void;
  onGrab?: () => void;
  onDrop?: () => void;
}

export function Draggable<T>({ value, onDrag, onGrab, onDrop, ...view }: Props<T>) {
  const grip = useRef({ from: value, x: 0, y: 0 });

  function grab({ nativeEvent }: GestureResponderEvent) {
    grip.current = { from: value, x: nativeEvent.pageX, y: nativeEvent.pageY };
    onGrab?.();
  }

  function move({ nativeEvent }: GestureResponderEvent) {
    const { from, x, y } = grip.current;
    onDrag(from, { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y });
  }

  return (
    <View
      onStartShouldSetResponderCapture={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={move}
      onResponderRelease={onDrop}
      onResponderTerminate={onDrop}
      {...view}
    />
  );
}

/** A dot to pull, inside a target that a thumb can hit. */
export function Knob<T>({ at, small, ...drag }: Props<T> & { at: Point; small?: boolean }) {
  return (
    <Draggable style={[styles.target, { left: at.x - TARGET / 2, top: at.y - TARGET / 2 }]} {...drag}>
      <View style={[styles.dot, small && styles.small]} />
    </Draggable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 20, height: 20, borderRadius: 10, backgroundColor: 'white', boxShadow: '0 0 3px #000000B3' },
  small: { width: 10, height: 10 },
});
