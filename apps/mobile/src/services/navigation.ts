import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { startTransition, useEffect, useState } from 'react';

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

/** Whether the screen is the one in view. It changes just after the tap that changed it has been answered. */
export function useInView(): boolean {
  const nav = useNav();
  const [inView, setInView] = useState(() => nav.isFocused());
  useEffect(() => {
    const look = () => startTransition(() => setInView(nav.isFocused()));
    const stops = [nav.addListener('focus', look), nav.addListener('blur', look)];
    look();
    return () => stops.forEach((stop) => stop());
  }, [nav]);
  return inView;
}

/** Closes every screen down to a tab. */
export function useReturnToTab() {
  const nav = useNav();
  return (tab: Tab) => {
    const [home] = nav.getState().routes;
    // Naming the tab that is already open would only redraw them all.
    nav.popTo('Home', home && getFocusedRouteNameFromRoute(home) === tab ? undefined : { screen: tab });
  };
}
