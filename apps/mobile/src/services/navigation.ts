import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export const TABS = ['Today', 'Shelf', 'Growth', 'Community', 'Me'] as const;
export type Tab = (typeof TABS)[number];

/**
 * Every screen and its params. Each feature adds its own here, so one can open another's screen
 * without importing it. Params are strings, because they live in the address.
 */
export interface Routes {
  Home: NavigatorScreenParams<Record<Tab, undefined>> | undefined;
}

export const useNav = () =>
  useNavigation<NativeStackNavigationProp<{ [Name in keyof Routes]: Routes[Name] }>>();
