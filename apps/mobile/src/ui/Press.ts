import { StyleSheet } from 'react-native';
import { useFeedback } from './feedback';
import type { TargetProps } from './host';
import { useTheme } from './theme';

export interface PressProps extends TargetProps {
  /** May be async. If it rejects, she is shown why. */
  onPress: () => unknown;
}

/** The base of everything that can be tapped. */
export function Press({ onPress, style, role = 'button', ...rest }: PressProps) {
  const { target } = useTheme();
  const { fail, movedOn } = useFeedback();
  function press() {
    movedOn();
    Promise.resolve(onPress()).catch(fail);
  }
  return target({ ...rest, role, onPress: press, style: [style, rest.disabled && styles.disabled] });
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
