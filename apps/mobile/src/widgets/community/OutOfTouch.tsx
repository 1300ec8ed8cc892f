import { UnreachableError } from '@hair/client';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { describeError } from '../../services/errors';
import { Notice, TextButton } from '../../ui';

/** For a screen that has something to show, but could not fetch anything newer. */
export function OutOfTouch({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const words =
    error instanceof UnreachableError
      ? { icon: WifiOff, title: 'The community needs a connection', message: 'This is what you loaded last.' }
      : { icon: CircleAlert, title: 'That didn’t load', message: describeError(error) };
  return (
    <Notice tone="caution" {...words}>
      <TextButton label="Try again" color="caution" onPress={onRetry} />
    </Notice>
  );
}
