import { PixelRatio } from 'react-native';
import { useTheme } from './theme';

/** How much larger than usual her text is, for a width that has to grow with it. */
export const useTextScale = (): number => useTheme().textScale * PixelRatio.getFontScale();

/** Whether her words need the room that a drawing beside them would take. */
export const useLargeText = (): boolean => useTextScale() > 1.3;

/** Whether her words are so large that they need a row's whole width. */
export const useCramped = (): boolean => useTextScale() > 1.5;
