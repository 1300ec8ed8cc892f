import { createContext, use, type ComponentType, type Context, type ReactNode } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Color, Scheme } from './tokens';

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

/** What the controls need from the platform. */
export interface UiHost {
  fonts: { serif: string; sans: string };
  /** Her text size setting, where the platform does not apply it by itself. */
  textScale: number;
  /** Wraps a field so that pressing it opens the platform's own date or time picker. */
  Picker: ComponentType<PickerProps>;
}

export interface Theme extends UiHost {
  scheme: Scheme;
  colors: Record<Color, string>;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('A provider is missing above this component.');
  return value;
}

export const useTheme = (): Theme => useProvided(ThemeContext);

const declared: ((theme: Theme) => unknown)[] = [];

/** Makes the sheets of all loaded code ahead of their use. A browser restyles slowly just after a new rule. */
export const prepareStyles = (theme: Theme): void => declared.forEach((sheetFor) => sheetFor(theme));

/** Declares styles that depend on the theme, and returns the hook that reads them. */
export function themed<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  define: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(define(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  declared.push(sheetFor);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
