import type { Category } from '@hair/core/shelf';
import { memo } from 'react';
import { Box, Path, radius, Svg, useTheme } from '../../ui';

/** Each container stands on the line y = 29, in a drawing 32 square. */
export const OUTLINES: Record<Category, string> = {
  shampoo: 'M13.5 3h5v5l3.5 4.5V27a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2V12.5L13.5 8zM13.5 7h5M10 17h12M10 24h12',
  cowash:
    'M12.5 12h7a3.5 3.5 0 0 1 3.5 3.5V27a2 2 0 0 1-2 2H11a2 2 0 0 1-2-2V15.5a3.5 3.5 0 0 1 3.5-3.5zM13.5 12V8.5h5V12M16 8.5V4M19 4h-8M11 4 9 5.5M12.5 21q1.75-2 3.5 0t3.5 0',
  conditioner: 'M8.5 3h15L20 24h-8zM9 6.5h14M12 24v4a1 1 0 0 0 1 1h6a1 1 0 0 0 1-1v-4M14 13h4M14.5 16.5h3',
  deep_conditioner:
    'M5.5 10h21a1 1 0 0 1 1 1v4h-23v-4a1 1 0 0 1 1-1zM6 15h20l-1.3 11.3a3 3 0 0 1-3 2.7H10.3a3 3 0 0 1-3-2.7zM12 22h8',
  leave_in:
    'M11 3h9a3 3 0 0 1 3 3v1.5H11zM16 7.5h5V12l3 6v9a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2v-8l4-7zM13.5 7.5 11.5 12M16 12h5M7.5 5.2H5M8 2.5l-2-1M8 8 6 9',
  oil: 'M14 9V5a2 2 0 0 1 4 0v4zM12.5 9h7v4h-7zM13 13h6a3.5 3.5 0 0 1 3.5 3.5V27a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2V16.5A3.5 3.5 0 0 1 13 13zM16 17.5l2.1 3.7a2.4 2.4 0 1 1-4.2 0z',
  gel: 'M9 7h14a1 1 0 0 1 1 1v4H8V8a1 1 0 0 1 1-1zM8 12h16v14.5a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 8 26.5zM11.5 22.5a2 2 0 1 0 4 0 2 2 0 1 0-4 0M18 17.5a1.2 1.2 0 1 0 2.4 0 1.2 1.2 0 1 0-2.4 0M19.5 24h.1',
  cream:
    'M8 11h16v4.5H8zM7.5 15.5h17A1.5 1.5 0 0 1 26 17v7a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5v-7a1.5 1.5 0 0 1 1.5-1.5z',
  other:
    'M12.5 5h7v5h-7zM13 10h6a4 4 0 0 1 4 4v13a2 2 0 0 1-2 2H11a2 2 0 0 1-2-2V14a4 4 0 0 1 4-4zM13.5 19.5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0',
};

interface Props {
  category: Category;
  size?: number;
}

/** The container that a kind of product usually comes in. */
const CategoryDrawing = memo(function CategoryDrawing({ category, size = 36 }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={OUTLINES[category]}
        fill="none"
        stroke={useTheme().colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The drawing on a soft tile, where a product's photo would be. */
export function CategoryTile({ category, size = 36 }: Props) {
  const backgroundColor = useTheme().colors.soft;
  return (
    <Box
      style={{
        backgroundColor,
        borderRadius: radius.small,
        paddingHorizontal: size / 6,
        paddingVertical: size / 3.6,
      }}
    >
      <CategoryDrawing category={category} size={size} />
    </Box>
  );
}
