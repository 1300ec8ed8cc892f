import KeyRound from '@lucide/icons/icons/key-round';
import LogOut from '@lucide/icons/icons/log-out';
import Mail from '@lucide/icons/icons/mail';
import MailCheck from '@lucide/icons/icons/mail-check';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useState } from 'react';
import { useMember, useSyncStatus } from '../../services/account';
import { useNav } from '../../services/navigation';
import { Button, ListRow, Notice, RowGroup, Screen, Sheet, TextButton, useFeedback } from '../../ui';
import { ConfirmEmail } from '../../widgets/ConfirmEmail';
import { describeSync } from '../../widgets/SyncStatus';
import { useSignOut } from '../../widgets/useSignOut';

export default function AccountScreen() {
  const nav = useNav();
  const { email, emailConfirmed } = useMember();
  const status = useSyncStatus();
  const signOut = useSignOut();
  // Each change needs the server, which would only refuse a sign-in that has ended.
  const change = (screen: 'ChangeEmail' | 'ChangePassword') => () =>
    nav.navigate(status.phase === 'needs_password' ? 'SignInAgain' : screen);

  return (
    <Screen
      title="Your account"
      footer={<Button label="Sign out" icon={LogOut} variant="soft" onPress={signOut} />}
    >
      {!emailConfirmed && status.phase !== 'needs_password' && <Unconfirmed />}
      <RowGroup>
        <ListRow icon={Mail} title="Change email" detail={email} onPress={change('ChangeEmail')} />
        <ListRow icon={KeyRound} title="Change password" onPress={change('ChangePassword')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          title="Backup and sync"
          detail={describeSync(status)}
          onPress={() => nav.navigate('Sync')}
        />
      </RowGroup>
    </Screen>
  );
}

function Unconfirmed() {
  const { toast } = useFeedback();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Notice
        icon={MailCheck}
        title="Your email isn’t confirmed yet"
        message="Confirm it to post in the community, and to be sure a password reset can reach you."
      >
        <TextButton label="Confirm my email" onPress={() => setConfirming(true)} />
      </Notice>
      {confirming && (
        <Sheet title="Confirm your email" onClose={() => setConfirming(false)}>
          <ConfirmEmail onConfirmed={() => toast('Your email is confirmed.')} />
        </Sheet>
      )}
    </>
  );
}
