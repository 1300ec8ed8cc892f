import type { LucideIconData } from '@lucide/icons';
import { createElement, memo } from 'react';
import { Box } from './Box';
import type { SvgTag } from './host';
import { Svg } from './svg';
import { useTheme } from './theme';
import type { Color } from './tokens';

export type { LucideIconData as IconShape };

interface Props {
  shape: LucideIconData;
  color?: Color;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ shape, color = 'text', size = 20, filled }: Props) {
  const { colors, svg } = useTheme();
  return (
    <Box aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill={filled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={size > 28 ? 1.5 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shape.node.map(([tag, attributes]) => createElement(svg(tag as SvgTag), attributes))}
      </Svg>
    </Box>
  );
});
