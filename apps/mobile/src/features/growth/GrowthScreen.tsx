import { formatDay, formatShortDay } from '@hair/core/calendar';
import { formatLength, thenAndNow } from '@hair/core/growth';
import { nextPhotoDay } from '@hair/core/reminders';
import { count } from '@hair/core/text';
import Images from '@lucide/icons/icons/images';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useGrowthEntries } from '../../services/growth';
import { useNav } from '../../services/navigation';
import { useProfile } from '../../services/records';
import { useReminderSwitch } from '../../services/reminders';
import { useToday } from '../../services/time';
import {
  Button,
  Chip,
  EmptyState,
  ListRow,
  Press,
  Row,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  TextButton,
} from '../../ui';
import { Photo } from '../../widgets/photos';
import { PermissionNotice } from '../../widgets/wash/PermissionNotice';
import { LengthCard } from './LengthCard';
import { OlderEntriesGate } from './OlderEntriesGate';

export default function GrowthScreen() {
  const nav = useNav();
  const today = useToday();
  const { units } = useProfile();
  const { open, locked } = useGrowthEntries();
  const reminder = useReminderSwitch('progress_photo');
  const nextPhoto = nextPhotoDay(open, today);
  const pair = thenAndNow(open);
  const photographed = open.filter((entry) => entry.photoId !== null);
  const shown = photographed.length > 2 && pair ? pair : photographed;

  return (
    <Screen
      title="Your growth"
      footer={<Button label="New entry" onPress={() => nav.navigate('NewGrowthEntry')} />}
    >
      <Row wrap gap={8} style={{ marginVertical: -4 }}>
        <Chip label="Lookbook" icon={Images} onPress={() => nav.navigate('Lookbook')} />
        <Chip label="What works" icon={Sparkles} onPress={() => nav.navigate('WhatWorks')} />
      </Row>
      {open.length === 0 ? (
        <EmptyState
          title="Start with today"
          message="Shrinkage hides growth. A photo and a length once a month will show you what the mirror can’t."
        />
      ) : (
        <>
          <LengthCard entries={open} />
          {(pair ?? shown.length > 0) && (
            <Section
              title="Then and now"
              action={pair && <TextButton label="Compare" onPress={() => nav.navigate('CompareGrowth')} />}
            >
              <Row top>
                {shown.map(({ id, photoId, date, lengthCm }) => (
                  <Press
                    key={id}
                    onPress={() => nav.navigate('GrowthEntry', { id })}
                    style={{ flex: 1, gap: 4 }}
                  >
                    {photoId !== null && <Photo id={photoId} size="thumb" label="Progress photo" />}
                    <Text variant="small" color="quiet">
                      {formatShortDay(date, today)}
                      {lengthCm !== null && ` · ${formatLength(lengthCm, units)}`}
                    </Text>
                  </Press>
                ))}
                {shown.length < 2 && (
                  <Text color="quiet" style={{ flex: 1, alignSelf: 'center' }}>
                    {shown.length === 0
                      ? 'Add photos to your entries to see them side by side.'
                      : 'Your next photo will go here. Use the same spot and light.'}
                  </Text>
                )}
              </Row>
            </Section>
          )}
          <RowGroup>
            <ListRow
              title="Timeline"
              detail={`${count(open.length + locked.length, 'entry', 'entries')} · next photo ${nextPhoto === today ? 'due today' : formatDay(nextPhoto, today)}`}
              onPress={() => nav.navigate('GrowthTimeline')}
            />
            <SwitchRow title="Monthly reminder" value={reminder.enabled} onChange={reminder.setEnabled} />
          </RowGroup>
          {reminder.enabled && <PermissionNotice of="reminders" inUse />}
          <OlderEntriesGate />
        </>
      )}
    </Screen>
  );
}
