import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { Attention } from './Attention';
import { ScreenHost } from './ScreenHost';
import { tabScreens, type ShellScreen } from './screens';
import { TabBar } from './TabBar';

const Tabs = createMaterialTopTabNavigator();

// In a browser a tab that had merely slid aside could still be reached by keyboard, so it is hidden instead.
const slides = Platform.OS !== 'web';

export function Home() {
  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <>
          <TabBar {...props} />
          <Attention />
        </>
      )}
      backBehavior={slides ? 'firstRoute' : 'fullHistory'}
      screenOptions={{ lazy: true, swipeEnabled: slides, animationEnabled: false }}
    >
      {tabScreens.map((screen) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
          {() => <TabScene screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function TabScene({ screen }: { screen: ShellScreen }) {
  const shown = useNavigationState((state) => slides || state.routes[state.index]?.name === screen.name);
  return (
    <View style={{ flex: 1, display: shown ? 'flex' : 'none' }}>
      <ScreenHost screen={screen} />
    </View>
  );
}
