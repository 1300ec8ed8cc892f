import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../services/account';
import { useFeedback, useGoBack } from '../../ui';

/** Closes the screen once the open account has a new sign-in, whichever form or tab made it. */
export function useLeaveOnSignIn(message: string) {
  const { signInId } = useAccount();
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const leave = useEffectEvent(() => {
    goBack();
    toast(message);
  });
  useEffect(() => signInId.subscribe(() => leave()), [signInId]);
}
