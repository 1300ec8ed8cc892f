import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useFeedback } from './feedback';

export interface PressProps extends Omit<
  PressableProps,
  'onPress' | 'onPressIn' | 'onPressOut' | 'style' | 'children'
> {
  /** May be async. If it rejects, she is shown why. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Press({ onPress, style, role = 'button', ...rest }: PressProps) {
  const { fail, movedOn } = useFeedback();
  // Not Pressable's own state, which in a browser also redraws it on every change of hover and focus.
  const [pressed, setPressed] = useState(false);
  function press() {
    movedOn();
    Promise.resolve(onPress()).catch(fail);
  }
  return (
    <Pressable
      role={role}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
