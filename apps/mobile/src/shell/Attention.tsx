import { count } from '@hair/core/text';
import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import KeyRound from '@lucide/icons/icons/key-round';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { OfflineCopy } from '../ports/offlineCopy';
import { useAccount, useSyncStatus } from '../services/account';
import { useObserved, usePlatform } from '../services/app';
import { useNav } from '../services/navigation';
import { useRefusals } from '../services/refusals';
import { Box, COLUMN, Icon, Press, TARGET, Text, tones, useTheme, type IconShape, type Tone } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { describeSync } from '../widgets/SyncStatus';

/** A strip under the tabs for the most pressing thing that she should know. It blocks nothing. */
export const Attention = memo(function Attention() {
  const nav = useNav();
  const { offlineCopy } = usePlatform();
  const status = useSyncStatus();
  const earlier = useObserved(useAccount().earlier);
  const refused = useRefusals().length;
  const openSync = () => nav.navigate('Sync');

  if (status.phase === 'needs_password') {
    const label = 'Enter your password to keep syncing';
    return <Strip icon={KeyRound} label={label} onPress={() => nav.navigate('SignInAgain')} />;
  }
  // Her profile comes early, and the tabs would otherwise pass half of her history off as all of it.
  if (!status.pulled)
    return <Strip icon={CloudDownload} tone="neutral" label={describeSync(status)} onPress={openSync} />;
  if (refused > 0) {
    const label = `${count(refused, 'change')} couldn’t be backed up`;
    return <Strip icon={CircleAlert} label={label} onPress={openSync} />;
  }
  if (earlier)
    return <Strip icon={ArchiveRestore} label="Your earlier records are still here" onPress={openSync} />;
  return offlineCopy && <NewVersion copy={offlineCopy} />;
});

function NewVersion({ copy }: { copy: OfflineCopy }) {
  const label = 'Update to the new version';
  return (
    useObserved(copy.newer) && (
      <Strip icon={RefreshCw} tone="neutral" label={label} onPress={() => copy.restart()} />
    )
  );
}

interface StripProps {
  icon: IconShape;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function Strip({ icon, label, tone = 'caution', onPress }: StripProps) {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  useAnnouncement(label);
  return (
    <Box role="status" style={{ backgroundColor: colors[fill] }}>
      <Press onPress={onPress} style={styles.strip}>
        <Icon shape={icon} color={ink} />
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        <Icon shape={ChevronRight} color={ink} />
      </Press>
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    maxWidth: COLUMN.normal,
    minHeight: TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 16,
  },
  label: { flex: 1 },
});
