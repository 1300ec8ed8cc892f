import type { TabBarProps } from '../ports/navigators';
import { usePlatform } from '../services/app';
import { Attention } from './Attention';
import { ScreenHost } from './ScreenHost';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';

const tabBar = ({ state, navigation }: TabBarProps) => (
  <>
    <TabBar state={state} navigation={navigation} />
    <Attention />
  </>
);

export function Home() {
  const { Tabs } = usePlatform().navigators;
  return (
    <Tabs.Navigator tabBar={tabBar}>
      {tabScreens.map((screen) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
          {() => <ScreenHost screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
