import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { themed, useTheme } from './theme';
import { radius, TARGET, type Color } from './tokens';

const INKS = { primary: 'onPrimary', soft: 'text', danger: 'avoid', onHero: 'hero' } as const;

const useFills = themed(({ colors }) => ({
  primary: { backgroundColor: colors.primary },
  soft: { backgroundColor: colors.soft },
  danger: { backgroundColor: colors.avoidFill },
  onHero: { backgroundColor: colors.onHero },
}));

interface ActionProps {
  label: string;
  onPress: () => unknown;
  icon?: IconShape;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * While an async action runs, further taps are ignored, so a double tap saves once.
 * A new label is a new action, since React reuses a button for whichever one takes its place.
 */
function useOneAtATime(label: string, action: () => unknown) {
  const running = useRef<string>(undefined);
  const [busyWith, setBusyWith] = useState<string>();
  function mark(next: string | undefined) {
    running.current = next;
    setBusyWith(next);
  }
  function run() {
    if (running.current === label) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    mark(label);
    return result.finally(() => {
      if (running.current === label) mark(undefined);
    });
  }
  return { run, busy: busyWith === label };
}

/** Work that ends sooner would only make a spinner flicker. */
const SPINNER_DELAY_MS = 200;

function useLasting(working: boolean) {
  const [lasting, setLasting] = useState(false);
  if (lasting && !working) setLasting(false);
  useEffect(() => {
    if (!working) return;
    const timer = setTimeout(() => setLasting(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [working]);
  return lasting;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof INKS;
  size?: 'small' | 'regular' | 'large';
  /** Fills its share of a row. */
  grow?: boolean;
  /** For work that something other than this button began. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  grow,
  busy = false,
  style,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const action = useOneAtATime(label, () => !busy && onPress());
  const working = busy || action.busy;
  const lasting = useLasting(working);
  const fills = useFills();
  const ink = INKS[variant];
  return (
    <Press
      aria-busy={working}
      onPress={action.run}
      style={[styles.button, styles[size], grow && styles.grow, fills[variant], style]}
      {...rest}
    >
      {lasting ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon shape={icon} color={ink} />
      )}
      <Text variant={size === 'small' ? 'label' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Press>
  );
}

/** A lesser action, as colored text. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  style,
  ...rest
}: ActionProps & { color?: Color }) {
  const { run, busy } = useOneAtATime(label, onPress);
  return (
    <Press aria-busy={busy} onPress={run} style={[styles.bare, style]} {...rest}>
      {icon && <Icon shape={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Press>
  );
}

export function IconButton({
  label,
  icon,
  color,
  style,
  ...rest
}: ActionProps & { icon: IconShape; color?: Color }) {
  return (
    <Press aria-label={label} style={[styles.bare, style]} {...rest}>
      <Icon shape={icon} color={color} />
    </Press>
  );
}

const centered = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  maxWidth: '100%',
} as const;

const styles = StyleSheet.create({
  button: { ...centered, gap: 8, paddingVertical: 8, paddingHorizontal: 20, borderRadius: radius.pill },
  small: { minHeight: TARGET, paddingHorizontal: 16 },
  regular: { minHeight: 52 },
  large: { minHeight: 68, borderRadius: 34 },
  grow: { flexGrow: 1, flexShrink: 1 },
  bare: { ...centered, gap: 4, minHeight: TARGET, minWidth: TARGET },
});
