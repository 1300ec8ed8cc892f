import { Platform } from 'react-native';

/** For a screen's or sheet's scrolling part. A browser's keyboard scrolls only what can take the focus. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;
