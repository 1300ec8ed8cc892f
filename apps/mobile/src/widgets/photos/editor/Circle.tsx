import { clamp, confineCover, type Cover } from '@hair/core/photos';
import type { Size } from '@hair/core/recognition';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Press, TARGET } from '../../../ui';
import { Draggable, Knob } from './Draggable';

interface Props {
  label: string;
  cover: Cover;
  photo: Size;
  /** Points on the screen for each pixel of the photo. */
  scale: number;
  selected: boolean;
  /** The photo under it has not been drawn with it yet. */
  pending: boolean;
  onSelect: () => void;
  onChange: (cover: Cover) => void;
}

/** The handle on a cover. It follows her finger, and reports the change when she lets go. */
export function Circle({ label, cover, photo, scale, selected, pending, onSelect, onChange }: Props) {
  const [dragged, setDragged] = useState<Cover>();
  const shown = dragged ?? cover;
  const [x, y, radius] = [shown.x * scale, shown.y * scale, shown.radius * scale];
  // However small the circle, a thumb can take hold of it without catching the knob.
  const reach = Math.max(radius, TARGET / 2);
  const knobOffset = Math.max(radius * Math.SQRT1_2, TARGET * 0.85);
  // The knob sits on the side that faces the photo's middle, so it stays in reach.
  const [across, down] = [cover.x > photo.width * 0.6 ? -1 : 1, cover.y > photo.height * 0.6 ? -1 : 1];

  const drag = (next: Cover) => setDragged(confineCover(next, photo));
  function drop() {
    if (dragged) onChange(dragged);
    setDragged(undefined);
  }

  return (
    <>
      <Draggable
        value={cover}
        onGrab={onSelect}
        onDrag={(from, by) => drag({ ...from, x: from.x + by.x / scale, y: from.y + by.y / scale })}
        onDrop={drop}
        style={[styles.grip, { left: x - reach, top: y - reach, width: 2 * reach, height: 2 * reach }]}
      >
        <Press
          role="radio"
          aria-label={label}
          aria-checked={selected}
          onPress={onSelect}
          style={[
            styles.ring,
            { width: 2 * radius, height: 2 * radius, borderRadius: radius },
            selected && styles.selected,
            (pending || dragged) && styles.filled,
          ]}
        />
      </Draggable>
      {selected && (
        <Knob
          testID="circle-grip"
          at={{
            x: clamp(x + across * knobOffset, 0, photo.width * scale),
            y: clamp(y + down * knobOffset, 0, photo.height * scale),
          }}
          value={cover}
          onDrag={(from, by) =>
            drag({ ...from, radius: from.radius + ((across * by.x + down * by.y) * Math.SQRT1_2) / scale })
          }
          onDrop={drop}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 1, borderStyle: 'dashed', borderColor: 'white' },
  selected: { borderWidth: 2, borderStyle: 'solid', boxShadow: '0 0 3px #000000B3' },
  filled: { backgroundColor: '#FFFFFF40' },
});
