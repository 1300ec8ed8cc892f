import type { LucideIconData } from '@lucide/icons';
import { createElement, memo } from 'react';
import type { SvgTag } from './host';
import { Path, Svg } from './svg';
import { useTheme } from './theme';
import type { Color } from './tokens';

export type { LucideIconData as IconShape };

interface Props {
  shape: LucideIconData;
  color?: Color;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ shape, color = 'text', size = 20 }: Props) {
  const { colors, svg } = useTheme();
  // One element draws all its paths. Each starts from the origin, as it would alone.
  const paths = shape.node.map(([, { d }]) => (d === undefined ? '' : `M0 0${d}`)).join('');
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={colors[color]}
      strokeWidth={size > 28 ? 1.5 : 2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {paths !== '' && <Path d={paths} />}
      {shape.node.map(([tag, attributes]) => tag !== 'path' && createElement(svg(tag as SvgTag), attributes))}
    </Svg>
  );
});
