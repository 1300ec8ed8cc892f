import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState } from 'react';
import type { Stage } from '../services/feature';
import { useTheme } from '../ui';
import { Home } from './Home';
import type { createLinks } from './links';
import { ScreenHost } from './ScreenHost';
import { features, stackScreens } from './screens';

const Stack = createNativeStackNavigator<ParamListBase>();

const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, 'Natural Hair'].filter(Boolean).join(' · '),
};

interface Props {
  stage: Stage;
  enter: ReturnType<typeof createLinks>;
}

export const Navigator = memo(function Navigator({ stage, enter }: Props) {
  const { colors, scheme } = useTheme();
  const [links] = useState(() => enter(stage));
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer {...links} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'member' && <Stack.Screen name="Home" component={Home} />}
        {stackScreens(stage).map((screen) => (
          <Stack.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
            {({ route }) => <ScreenHost screen={screen} params={route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      {stage === 'member' &&
        features.map(({ Background }, index) => Background && <Background key={index} />)}
    </NavigationContainer>
  );
});
