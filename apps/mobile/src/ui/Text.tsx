import { Text as NativeText, type TextProps } from 'react-native';
import { themed, useTheme } from './theme';
import type { Color } from './tokens';

export const useTypeStyles = themed(({ fonts, textScale }) => {
  const face = (fontFamily: string, size: number, line: number, fontWeight: '400' | '600' | '700') => ({
    fontFamily,
    fontWeight,
    maxWidth: '100%' as const,
    fontSize: size * textScale,
    lineHeight: line * textScale,
  });
  // Large type grows less, as it does on phones, so a long word still fits its line.
  const large = Math.min(1, MAX_HEADING_SCALE / textScale);
  return {
    display: face(fonts.serif, 36 * large, 44 * large, '600'),
    title: face(fonts.serif, 28 * large, 34 * large, '600'),
    heading: face(fonts.serif, 20, 26, '600'),
    body: face(fonts.sans, 16, 22, '400'),
    strong: face(fonts.sans, 16, 22, '700'),
    small: face(fonts.sans, 14, 20, '400'),
    label: face(fonts.sans, 14, 20, '600'),
  };
});

const MAX_HEADING_SCALE = 1.5;

interface Props extends TextProps {
  variant?: keyof ReturnType<typeof useTypeStyles>;
  color?: Color;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', center, level, style, ...rest }: Props) {
  const { colors } = useTheme();
  const type = useTypeStyles();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? MAX_HEADING_SCALE : undefined}
      style={[
        type[variant],
        { color: colors[color], flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
