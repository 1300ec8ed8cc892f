import { memo } from 'react';
import { Path, Svg } from './svg';
import { useTheme } from './theme';
import type { Color } from './tokens';

export interface CoilShape {
  turns: number;
  /** Half the width, in a drawing 100 high. */
  reach: number;
  zigzag?: boolean;
}

function strand({ turns, reach, zigzag }: CoilShape): string {
  const steps = Math.round(turns * (zigzag ? 2 : 36));
  // A helix seen from a little above: each turn climbs back by `depth` before it falls.
  const depth = zigzag ? 0 : reach * 0.46;
  const points = Array.from({ length: steps + 1 }, (_point, step) => {
    const angle = (step / steps) * turns * 2 * Math.PI;
    const x = reach * (zigzag ? -Math.cos(angle) : Math.sin(angle));
    const y = 4 + depth + (92 - 2 * depth) * (step / steps) - depth * Math.cos(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

interface Props {
  height: number;
  color?: Color;
}

/** Hair as a line drawing. Its path is 100 high, and 36 to each side of the middle. */
export function Strands({ path, height, color = 'primary' }: Props & { path: string }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={height * 0.72} height={height} viewBox="-36 0 72 100">
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={Math.max(2.4, 220 / height)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The app's motif. */
export const Coil = memo(function Coil({
  turns = 4.5,
  reach = 26,
  zigzag,
  ...look
}: Props & Partial<CoilShape>) {
  return <Strands path={strand({ turns, reach, zigzag })} {...look} />;
});
