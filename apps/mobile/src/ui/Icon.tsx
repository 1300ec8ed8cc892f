import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Box } from './Box';
import { useTheme } from './theme';
import type { Color } from './tokens';

export type { LucideIcon as IconShape };

interface Props {
  shape: LucideIcon;
  color?: Color;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ shape: Shape, color = 'text', size = 20, filled }: Props) {
  const { colors } = useTheme();
  return (
    <Box aria-hidden>
      <Shape
        color={colors[color]}
        size={size}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={size > 28 ? 1.5 : 2}
      />
    </Box>
  );
});
