import { Box } from './Box';
import type { Toast } from './feedback';
import { Press } from './Press';
import { Text } from './Text';
import { themed } from './theme';
import { radius, TARGET } from './tokens';
import { useAnnouncement } from './useAnnouncement';

/** Floats just above the footer that it is drawn in, so it never covers the main action. */
export function ToastBar({
  toast: { message, failure, action },
  onDone,
}: {
  toast: Toast;
  onDone: () => void;
}) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Box
      role={failure ? 'alert' : 'status'}
      style={[styles.bar, failure && styles.failure, !action && styles.passive]}
    >
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Press
          style={styles.action}
          onPress={() => {
            onDone();
            return action.onPress();
          }}
        >
          <Text variant="strong" color="background" style={styles.underline}>
            {action.label}
          </Text>
        </Press>
      )}
    </Box>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: {
    position: 'absolute',
    bottom: '100%',
    left: 16,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  failure: { backgroundColor: colors.avoid },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 12 },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
}));
