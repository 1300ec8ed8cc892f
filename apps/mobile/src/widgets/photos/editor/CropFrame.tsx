import { moveCrop, pullCrop } from '@hair/core/photos';
import type { Box, Point, Size } from '@hair/core/recognition';
import { StyleSheet, View } from 'react-native';
import { Path, Svg, useTheme } from '../../../ui';
import { Draggable, Knob } from './Draggable';

// Corners last, so that they win where a small crop makes the handles overlap.
const GRIPS = [
  { x: 0.5, y: 0 },
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
  { x: 0.5, y: 1 },
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

interface Props {
  /** The photo's size on the screen. */
  shown: Size;
  crop: Box;
  onChange: (crop: Box) => void;
}

export function CropFrame({ shown, crop, onChange }: Props) {
  const { colors } = useTheme();
  const [left, width] = [crop.x * shown.width, crop.width * shown.width];
  const [top, height] = [crop.y * shown.height, crop.height * shown.height];
  const inFractions = ({ x, y }: Point) => ({ x: x / shown.width, y: y / shown.height });

  const outline = `M${left} ${top}h${width}v${height}h${-width}z`;
  const thirds = [1 / 3, 2 / 3]
    .map((part) => `M${left + part * width} ${top}v${height}M${left} ${top + part * height}h${width}`)
    .join('');

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...shown}>
          <Path
            d={`M0 0H${shown.width}V${shown.height}H0z${outline}`}
            fillRule="evenodd"
            fill={colors.scrim}
          />
          <Path d={thirds} stroke="white" strokeOpacity={0.3} />
          <Path d={outline} fill="none" stroke="white" strokeWidth={2} />
        </Svg>
      </View>
      <Draggable
        value={crop}
        onDrag={(from, by) => onChange(moveCrop(from, inFractions(by)))}
        style={{ position: 'absolute', left, top, width, height }}
      />
      {GRIPS.map((grip) => (
        <Knob
          key={`${grip.x} ${grip.y}`}
          testID={`crop-grip-${grip.x}-${grip.y}`}
          at={{ x: left + grip.x * width, y: top + grip.y * height }}
          small={grip.x === 0.5 || grip.y === 0.5}
          value={crop}
          onDrag={(from, by) => onChange(pullCrop(from, grip, inFractions(by)))}
        />
      ))}
    </>
  );
}
