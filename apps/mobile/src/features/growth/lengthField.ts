import { lengthIn, type Unit } from '@hair/core/growth';
import { Platform } from 'react-native';

/** A keypad that has the space and slash of "8 1/2". Of Android's, only the full keyboard is sure to. */
export const LENGTH_FIELD = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 24,
} as const;

export const lengthText = (cm: number | null, unit: Unit): string =>
  cm === null ? '' : String(lengthIn(cm, unit));
