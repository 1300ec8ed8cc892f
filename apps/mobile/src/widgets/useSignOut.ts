import type { SyncStatus } from '@hair/client';
import { count } from '@hair/core/text';
import { useAccount } from '../services/account';
import { useClient } from '../services/app';
import { useFeedback } from '../ui';
import type { Question } from '../ui/feedback';

/** On a weak signal a sync can take minutes. It carries on while she reads the question. */
const PATIENCE_MS = 6000;

const unsentIn = ({ waiting, refused }: SyncStatus) => waiting + refused.length;

function questionFor(status: SyncStatus): Question {
  const unsent = unsentIn(status);
  const warning = { confirm: 'Sign out anyway', cancel: 'Stay signed in', destructive: true };
  if (unsent > 0) {
    return {
      ...warning,
      title: `${count(unsent, 'change isn’t', 'changes aren’t')} backed up`,
      message: `Signing out removes your records and photos from this device, so ${unsent === 1 ? 'that change' : 'those changes'} would be lost for good.`,
    };
  }
  // Sign-ins also end when the server is restored from a backup, which may lack what she had sent.
  if (status.phase === 'needs_password' && status.pulled) {
    return {
      ...warning,
      title: 'We can’t check your backup',
      message:
        'Enter your password first, so we can make sure your account has everything. Signing out removes your records and photos from this device.',
    };
  }
  return {
    title: 'Sign out?',
    message:
      'Your records, photos and reminders leave this device and stay in your account. Anything unfinished, like a draft or a wash day under way, is discarded.',
    confirm: 'Sign out',
  };
}

/** The only way to sign out: tries to sync, tells her what would be lost, and wipes the device if she agrees. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  const { sync, closed } = useAccount();
  const { confirm } = useFeedback();

  // While she reads, another tab may save something more, or sign someone else in.
  async function agrees(): Promise<boolean> {
    const told = sync.status.get();
    if (closed.aborted || !(await confirm(questionFor(told)))) return false;
    return unsentIn(sync.status.get()) <= unsentIn(told) || agrees();
  }

  return async () => {
    await Promise.race([sync.now(), new Promise<void>((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    if ((await agrees()) && !closed.aborted) await client.signOut();
  };
}
