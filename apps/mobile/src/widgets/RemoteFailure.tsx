import { UnreachableError } from '@hair/client';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { describeError } from '../services/errors';
import { Button, EmptyState } from '../ui';

interface Props {
  /** Completes "… needs a connection". */
  what: string;
  error: unknown;
  onRetry: () => unknown;
}

/** The offline and error state of anything that is read from the API. */
export function RemoteFailure({ what, error, onRetry }: Props) {
  const words =
    error instanceof UnreachableError
      ? {
          icon: WifiOff,
          title: `${what} needs a connection`,
          message: 'Your own records still work with no signal.',
        }
      : { icon: CircleAlert, title: 'That didn’t load', message: describeError(error) };
  return (
    <EmptyState {...words}>
      <Button label="Try again" variant="soft" onPress={onRetry} />
    </EmptyState>
  );
}
