import { createObservable } from '@hair/client';
import { memo, useState } from 'react';
import type { TabBarProps } from '../ports/navigators';
import { usePlatform } from '../services/app';
import { Attention } from './Attention';
import { tabScreens } from './screens';
import { Tab } from './Tab';
import { TabBar } from './TabBar';

const tabBar = ({ state, navigation }: TabBarProps) => (
  <>
    <TabBar state={state} navigation={navigation} />
    <Attention />
  </>
);

export const Home = memo(function Home() {
  const { Tabs } = usePlatform().navigators;
  const [turn] = useState(() => createObservable(0));
  return (
    <Tabs.Navigator tabBar={tabBar}>
      {tabScreens.map((screen, place) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
          {() => <Tab screen={screen} place={place} turn={turn} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
