import type { ComponentType, ElementType, ReactNode } from 'react';
import type { AccessibilityProps, TextProps, ViewProps } from 'react-native';

type Meaning = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>>;

export interface BoxProps extends Meaning, Pick<ViewProps, 'accessible' | 'children' | 'style' | 'testID'> {}

export interface WordsProps
  extends
    Meaning,
    Pick<
      TextProps,
      'allowFontScaling' | 'children' | 'maxFontSizeMultiplier' | 'numberOfLines' | 'selectable' | 'style'
    > {}

export interface TargetProps extends Meaning, Pick<BoxProps, 'children' | 'style' | 'testID'> {
  disabled?: boolean;
  onPress: () => void;
}

export type SvgTag = 'svg' | 'g' | 'path' | 'circle' | 'ellipse' | 'line' | 'polygon' | 'polyline' | 'rect';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  /** The value as the field shows it. */
  shown: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  children: ReactNode;
}

/**
 * What the controls need from the platform. A screen has hundreds of boxes, words and targets,
 * so those are plain functions, which add no component to the tree.
 */
export interface UiHost {
  fonts: { serif: string; sans: string };
  /** Her text size setting, where the platform does not apply it by itself. */
  textScale: number;
  /** Lays its children out. To anchor one that is placed absolutely, it needs `position: 'relative'`. */
  box: (props: BoxProps) => ReactNode;
  words: (props: WordsProps) => ReactNode;
  /** A box that takes a tap, and dims while it is held. */
  target: (props: TargetProps) => ReactNode;
  /** What draws an SVG element. */
  svg: (tag: SvgTag) => ElementType;
  /** Around one screen or sheet, to say that its fields belong together. It takes no room. */
  Form: ComponentType<{ children: ReactNode }>;
  /** Wraps a field so that pressing it opens the platform's own date or time picker. */
  Picker: ComponentType<PickerProps>;
}
