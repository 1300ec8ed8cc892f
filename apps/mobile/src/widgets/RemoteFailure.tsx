import { UnreachableError } from '@hair/client';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { describeError } from '../services/errors';
import { Button, EmptyState, Notice, TextButton } from '../ui';

interface Props {
  /** Completes "… needs a connection". */
  what: string;
  error: unknown;
  onRetry: () => unknown;
}

const explain = ({ what, error }: Props, whenOffline: string) =>
  error instanceof UnreachableError
    ? { icon: WifiOff, title: `${what} needs a connection`, message: whenOffline }
    : { icon: CircleAlert, title: 'That didn’t load', message: describeError(error) };

/** The offline and error state of anything that is read from the API. */
export const RemoteFailure = (props: Props) => (
  <EmptyState {...explain(props, 'Your own records still work with no signal.')}>
    <Button label="Try again" variant="soft" onPress={props.onRetry} />
  </EmptyState>
);

/** The same, for a screen that has something to show but could not fetch anything newer. */
export const OutOfDate = (props: Props) => (
  <Notice tone="caution" {...explain(props, 'This is what you loaded last.')}>
    <TextButton label="Try again" color="caution" onPress={props.onRetry} />
  </Notice>
);
