import { daysBetween, formatDay, type Day } from '@hair/core/calendar';
import { daysWorn, type Style } from '@hair/core/lookbook';
import { count } from '@hair/core/text';
import CalendarClock from '@lucide/icons/icons/calendar-clock';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { useNav, type Routes } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { useToday } from '../../services/time';
import {
  Button,
  Card,
  ListRow,
  Press,
  RatingInput,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
  TextButton,
  useFeedback,
  useGoBack,
} from '../../ui';
import { Missing } from '../../widgets/Missing';
import { Photo, PhotoViewer } from '../../widgets/photos';
import { styleDates } from './styleDates';
import { StyleDrawing } from './StyleDrawing';

function describePlan({ plannedTakedownDate: planned, pausesWashDay }: Style, today: Day) {
  if (planned === null)
    return { title: 'Plan the takedown', detail: 'Get a reminder, and pause wash days until then' };
  const days = daysBetween(today, planned);
  const title = `Takedown on ${formatDay(planned, today)}`;
  if (days <= 0) return { title, detail: days === 0 ? 'That’s today' : `${count(-days, 'day')} ago` };
  return { title, detail: `In ${count(days, 'day')}${pausesWashDay ? ' · wash days paused' : ''}` };
}

export default function StyleScreen({ id }: Routes['Style']) {
  const nav = useNav();
  const goBack = useGoBack();
  const today = useToday();
  const { records } = useAccount();
  const { confirm, toast } = useFeedback();
  const style = useRecord('style', id);
  const [viewed, view] = useState<string>();
  if (!style) return <Missing what="style" />;

  const stillIn = style.takedownDate === null;
  const edit = () => nav.navigate('EditStyle', { id });

  const takeDown = async () => {
    await records.update('style', id, {
      takedownDate: today > style.installDate ? today : style.installDate,
    });
    toast('Taken down. How well did it keep?', {
      label: 'Undo',
      onPress: () => records.update('style', id, { takedownDate: null }),
    });
  };

  async function remove() {
    const message = 'Its notes and photos will be removed from all your devices.';
    if (!(await confirm({ title: 'Delete this style?', message, confirm: 'Delete', destructive: true })))
      return;
    goBack();
    await records.remove('style', id);
  }

  return (
    <Screen
      title={style.styleName}
      subtitle={styleDates(style, today)}
      action={<TextButton label="Edit" onPress={edit} />}
      footer={stillIn && <Button label="Take down today" onPress={takeDown} />}
    >
      <Card hero>
        <Row>
          <Stack grow gap={0}>
            <Text variant="label" color="gold">
              {stillIn ? 'Worn so far' : 'Worn for'}
            </Text>
            <Text variant="display" color="onHero">
              {count(daysWorn(style, today), 'day')}
            </Text>
          </Stack>
          <StyleDrawing name={style.styleName} height={64} color="gold" />
        </Row>
      </Card>
      {stillIn && (
        <RowGroup>
          <ListRow icon={CalendarClock} {...describePlan(style, today)} onPress={edit} />
        </RowGroup>
      )}
      <Card>
        <RatingInput
          label="How well it kept"
          value={style.keepRating}
          onChange={(keepRating) => records.update('style', id, { keepRating })}
        />
      </Card>
      {style.photoIds.length > 0 && (
        <Row wrap>
          {style.photoIds.map((photoId, index) => (
            <Press
              key={photoId}
              onPress={() => view(photoId)}
              style={{ flexGrow: 1, flexBasis: '40%', maxWidth: '50%' }}
            >
              <Photo id={photoId} size="thumb" label={`Photo ${index + 1}`} />
            </Press>
          ))}
        </Row>
      )}
      {style.notes !== '' && (
        <Section title="Notes">
          <Text>{style.notes}</Text>
        </Section>
      )}
      <TextButton label="Delete style" color="avoid" onPress={remove} />
      {viewed !== undefined && (
        <PhotoViewer id={viewed} label={style.styleName} onClose={() => view(undefined)} />
      )}
    </Screen>
  );
}
