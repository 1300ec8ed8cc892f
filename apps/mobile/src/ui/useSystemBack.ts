import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFeedback } from './feedback';

/** Has Android's Back do what the screen's own does. On the first screen it still leaves the app. */
export function useSystemBack(onBack: (() => unknown) | null | undefined) {
  const navigation = useNavigation();
  const { fail } = useFeedback();
  useEffect(() => {
    if (!onBack || Platform.OS === 'web') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused() || !navigation.canGoBack()) return false;
      Promise.resolve(onBack()).catch(fail);
      return true;
    });
    return () => subscription.remove();
  }, [onBack, navigation, fail]);
}
