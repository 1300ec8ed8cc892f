import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { themed } from './theme';
import { radius } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** For a field that the screen's heading already names. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap={8}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        Boolean(hint) && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap={8} top>
      <Icon shape={CircleAlert} color="avoid" />
      <Text variant="label" color="avoid">
        {message}
      </Text>
    </Row>
  );
}

export const useBoxStyles = themed(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.avoid },
}));
