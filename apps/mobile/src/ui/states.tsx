import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from './Box';
import { Coil } from './Coil';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { themed, useTheme } from './theme';

interface Props {
  title: string;
  /** What to do next. */
  message: string;
  /** In place of the coil, for offline, locked and failed states. */
  icon?: IconShape;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: Props) {
  const styles = useStyles();
  return (
    <Box style={styles.center}>
      <Box style={styles.disc}>
        {icon ? <Icon shape={icon} color="primary" size={40} /> : <Coil height={64} />}
      </Box>
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      <Text color="quiet" center style={styles.message}>
        {message}
      </Text>
      {children}
    </Box>
  );
}

export function Loading({ label }: { label?: string }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Box style={styles.center}>
      <ActivityIndicator aria-label={label ?? 'Loading'} size="large" color={colors.primary} />
      {label !== undefined && (
        <Text color="quiet" center>
          {label}
        </Text>
      )}
    </Box>
  );
}

const useStyles = themed(({ colors }) => ({
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 24,
    paddingHorizontal: 16,
  },
  disc: {
    width: 104,
    height: 104,
    borderRadius: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.soft,
  },
  message: { width: '100%', maxWidth: 360 },
}));
