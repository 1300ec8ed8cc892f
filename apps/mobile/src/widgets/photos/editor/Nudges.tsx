import type { Point } from '@hair/core/recognition';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { IconButton, radius, Row, themed } from '../../../ui';

const GROWTH = 1.12;

interface Props {
  thing: 'crop' | 'circle';
  disabled?: boolean;
  /** Given a direction: -1, 0 or 1 each way. */
  onMove: (direction: Point) => void;
  onScale: (factor: number) => void;
}

/** All that dragging does, for a keyboard, a screen reader or an unsteady hand. */
export function Nudges({ thing, disabled, onMove, onScale }: Props) {
  const styles = useStyles();
  const buttons = [
    { icon: ArrowLeft, label: `Move ${thing} left`, onPress: () => onMove({ x: -1, y: 0 }) },
    { icon: ArrowUp, label: `Move ${thing} up`, onPress: () => onMove({ x: 0, y: -1 }) },
    { icon: ArrowDown, label: `Move ${thing} down`, onPress: () => onMove({ x: 0, y: 1 }) },
    { icon: ArrowRight, label: `Move ${thing} right`, onPress: () => onMove({ x: 1, y: 0 }) },
    { icon: Minus, label: `Make ${thing} smaller`, onPress: () => onScale(1 / GROWTH) },
    { icon: Plus, label: `Make ${thing} larger`, onPress: () => onScale(GROWTH) },
  ];
  return (
    <Row spread gap={0} style={styles.bar}>
      {buttons.map((button) => (
        <IconButton key={button.label} disabled={disabled} {...button} />
      ))}
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: { paddingHorizontal: 8, borderRadius: radius.pill, backgroundColor: colors.card },
}));
