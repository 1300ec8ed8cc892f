import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Navigators } from '../../ports/navigators';

const Stack = createNativeStackNavigator();
const Tabs = createMaterialTopTabNavigator();

export const nativeNavigators: Navigators = {
  Stack: {
    Screen: Stack.Screen,
    Navigator: (props) => <Stack.Navigator screenOptions={{ headerShown: false }} {...props} />,
  },
  Tabs: {
    Screen: Tabs.Screen,
    Navigator: (props) => (
      <Tabs.Navigator backBehavior="firstRoute" screenOptions={{ animationEnabled: false }} {...props} />
    ),
  },
};
