import Bell from '@lucide/icons/icons/bell';
import Crown from '@lucide/icons/icons/crown';
import Download from '@lucide/icons/icons/download';
import Flag from '@lucide/icons/icons/flag';
import HeartHandshake from '@lucide/icons/icons/heart-handshake';
import KeyRound from '@lucide/icons/icons/key-round';
import Library from '@lucide/icons/icons/library';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import Trash from '@lucide/icons/icons/trash';
import UserX from '@lucide/icons/icons/user-x';
import { useMember } from '../../services/account';
import { useNav } from '../../services/navigation';
import { usePremium } from '../../services/time';
import { Later, ListRow, RowGroup, Screen, Section } from '../../ui';
import { SyncStatus } from '../../widgets/SyncStatus';
import { Preferences } from './Preferences';
import { ProfileCard } from './ProfileCard';

export default function MeScreen() {
  const nav = useNav();
  const { role, email, emailConfirmed } = useMember();
  const premium = usePremium();
  return (
    <Screen>
      <ProfileCard />
      <RowGroup>
        {role === 'moderator' && (
          <ListRow
            icon={Flag}
            title="Moderation queue"
            detail="Reported posts and replies"
            onPress={() => nav.navigate('ModerationQueue')}
          />
        )}
        {role === 'editor' && (
          <ListRow
            icon={Library}
            title="Catalogue admin"
            detail="Submitted products and ingredients"
            onPress={() => nav.navigate('CatalogueAdmin')}
          />
        )}
        <ListRow
          icon={Crown}
          title="Premium"
          detail={premium ? 'Everything is unlocked' : 'Your whole shelf and your whole journey'}
          onPress={() => nav.navigate('Premium')}
        />
        <ListRow
          icon={Bell}
          title="Reminders"
          detail="Wash day, photos and habits"
          onPress={() => nav.navigate('Reminders')}
        />
        <ListRow
          icon={KeyRound}
          title="Account"
          detail={emailConfirmed ? email : `${email} · not confirmed yet`}
          onPress={() => nav.navigate('Account')}
        />
      </RowGroup>
      <Later>
        <Preferences />
        <Section title="Community">
          <RowGroup>
            <ListRow icon={UserX} title="Blocked members" onPress={() => nav.navigate('BlockedMembers')} />
            <ListRow
              icon={HeartHandshake}
              title="Community rules"
              onPress={() => nav.navigate('CommunityRules')}
            />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <RowGroup>
            <ListRow
              icon={ShieldCheck}
              title="Privacy"
              detail="What we keep, and where"
              onPress={() => nav.navigate('Privacy')}
            />
            <ListRow
              icon={Download}
              title="Export your data"
              detail="Every record and photo, in one file"
              onPress={() => nav.navigate('Export')}
            />
            <ListRow
              danger
              icon={Trash}
              title="Delete account"
              onPress={() => nav.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <SyncStatus />
      </Later>
    </Screen>
  );
}
