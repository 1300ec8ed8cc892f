import { createContext, use, type Context } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { UiHost } from './host';
import type { Color, Scheme } from './tokens';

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

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Declares styles that depend on the theme. */
export function stylesBy<const T extends Styles>(define: (theme: Theme) => T): (theme: Theme) => T {
  const sheets = new WeakMap<Theme, T>();
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(define(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  declared.push(sheetFor);
  return sheetFor;
}

/** The same, as the hook that reads them. */
export function themed<const T extends Styles>(define: (theme: Theme) => T): () => T {
  const sheetFor = stylesBy(define);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
