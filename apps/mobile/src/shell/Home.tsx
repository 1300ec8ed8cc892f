import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import type { TabBarProps } from '../ports/navigators';
import { useService } from '../services/account';
import { useObserved, usePlatform } from '../services/app';
import { Attention } from './Attention';
import { ScreenHost } from './ScreenHost';
import { tabScreens, type ShellScreen } from './screens';
import { TabBar } from './TabBar';
import { warmUpService } from './warmUp';

const tabBar = ({ state, navigation }: TabBarProps) => (
  <>
    <TabBar state={state} navigation={navigation} />
    <Attention />
  </>
);

/** Drawn ahead of her tap, in the gaps between other work, unless she opens it first. */
function Tab({ screen }: { screen: ShellScreen }) {
  const warm = useDeferredValue(useObserved(useService(warmUpService)), false);
  const [opened, setOpened] = useState(false);
  if (useIsFocused() && !opened) setOpened(true);
  return (opened || warm) && <ScreenHost screen={screen} />;
}

export const Home = memo(function Home() {
  const { Tabs } = usePlatform().navigators;
  return (
    <Tabs.Navigator tabBar={tabBar}>
      {tabScreens.map((screen) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
          {() => <Tab screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
