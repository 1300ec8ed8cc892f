import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useState } from 'react';
import { usePlatform } from '../services/app';
import type { Stage } from '../services/feature';
import { useTheme } from '../ui';
import { Home } from './Home';
import type { createLinks } from './links';
import { ScreenHost } from './ScreenHost';
import { features, stackScreens } from './screens';

const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, 'Natural Hair'].filter(Boolean).join(' · '),
};

interface Props {
  stage: Stage;
  enter: ReturnType<typeof createLinks>;
}

export const Navigator = memo(function Navigator({ stage, enter }: Props) {
  const { colors, scheme } = useTheme();
  const { Stack } = usePlatform().navigators;
  const [links] = useState(() => enter(stage));
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer {...links} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator>
        {stage === 'member' && <Stack.Screen name="Home">{() => <Home />}</Stack.Screen>}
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
