import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { usePlatform } from '../services/app';
import { describeError } from '../services/errors';
import { FeedbackProvider, Outlet, palettes, ThemeContext, type Scheme } from '../ui';

/** What every control stands on: the theme, safe areas, room for the keyboard, toasts and dialogs. */
export function Appearance({ chosen, children }: { chosen?: Scheme; children: ReactNode }) {
  const { ui, setScheme } = usePlatform();
  useLayoutEffect(() => setScheme?.(chosen), [setScheme, chosen]);
  const system = useColorScheme();
  const scheme = chosen ?? (system === 'dark' ? 'dark' : 'light');
  const theme = useMemo(() => ({ ...ui, scheme, colors: palettes[scheme] }), [ui, scheme]);
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <FeedbackProvider describeError={describeError}>
          <Outlet layer="dialog" />
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, backgroundColor: theme.colors.background }}
          >
            {children}
          </KeyboardAvoidingView>
        </FeedbackProvider>
      </SafeAreaProvider>
    </ThemeContext>
  );
}
