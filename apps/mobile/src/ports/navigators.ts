import type { ComponentType, ReactNode } from 'react';

export interface TabBarProps {
  state: { index: number; routes: readonly { key: string; name: string }[] };
  navigation: { navigate: (name: string) => void };
}

export interface StackProps {
  children: ReactNode;
}

export interface TabsProps extends StackProps {
  tabBar: (props: TabBarProps) => ReactNode;
}

interface ScreenProps {
  name: string;
  options?: { title?: string };
  children: (props: { route: { params?: object } }) => ReactNode;
}

/** React Navigation's navigators. Screens slide on a phone, and replace one another in a browser. */
export interface Navigators {
  Stack: { Navigator: ComponentType<StackProps>; Screen: ComponentType<ScreenProps> };
  Tabs: { Navigator: ComponentType<TabsProps>; Screen: ComponentType<ScreenProps> };
}
