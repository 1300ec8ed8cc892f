import { StyleSheet } from 'react-native';
import type { WordsProps } from './host';
import { stylesBy, useTheme } from './theme';
import type { Color } from './tokens';

export const typeStyles = stylesBy(({ fonts, textScale }) => {
  const face = (fontFamily: string, size: number, line: number, fontWeight: '400' | '600' | '700') => ({
    fontFamily,
    fontWeight,
    maxWidth: '100%' as const,
    fontSize: size * textScale,
    lineHeight: line * textScale,
  });
  const serif = (variant: string, size: number, line: number) => {
    const held = Math.min(1, (MAX_SCALE[variant] ?? textScale) / textScale);
    return face(fonts.serif, size * held, line * held, '600');
  };
  return {
    display: serif('display', 36, 44),
    title: serif('title', 28, 34),
    heading: serif('heading', 20, 26),
    body: face(fonts.sans, 16, 22, '400'),
    strong: face(fonts.sans, 16, 22, '700'),
    small: face(fonts.sans, 14, 20, '400'),
    label: face(fonts.sans, 14, 20, '600'),
  };
});

/** Large type grows less, as it does on phones, so a long word still fits its line. */
const MAX_SCALE: Partial<Record<string, number>> = { display: 1.5, title: 1.5, heading: 1.7 };

// In a sheet, because a browser has to work an inline style out again for every piece of text.
const inks = stylesBy(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color, flexShrink: 1 }])),
);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });

interface Props extends WordsProps {
  variant?: keyof ReturnType<typeof typeStyles>;
  color?: Color;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', center, level, style, ...rest }: Props) {
  const theme = useTheme();
  return theme.words({
    ...(level && { role: 'heading', 'aria-level': level }),
    maxFontSizeMultiplier: MAX_SCALE[variant],
    style: [typeStyles(theme)[variant], inks(theme)[color], center && styles.center, style],
    ...rest,
  });
}
