import { formatShortDay } from '@hair/core/calendar';
import { formatChange, formatLength, type compareEntries, type GrowthEntry } from '@hair/core/growth';
import type { Saved } from '@hair/core/records';
import { count } from '@hair/core/text';
import { useQuery } from '@tanstack/react-query';
import Ruler from '@lucide/icons/icons/ruler';
import Scissors from '@lucide/icons/icons/scissors';
import { HEADLINE_BAND } from '../../ports/photos';
import { useService } from '../../services/account';
import { usePlatform } from '../../services/app';
import { describeError } from '../../services/errors';
import { useNav } from '../../services/navigation';
import { photoService } from '../../services/photos';
import { useProfile } from '../../services/records';
import { Box, Button, Card, Notice, radius, Row, Screen, Text, TextButton } from '../../ui';
import { Photo } from '../../widgets/photos';
import { OlderEntriesGate } from './OlderEntriesGate';

interface Props extends ReturnType<typeof compareEntries<Saved<GrowthEntry>>> {
  /** She wants another entry beside the one with this id. */
  onChangeBeside: (id: string) => void;
}

export function Comparison({
  earlier,
  later,
  changeCm,
  span,
  trims,
  measuredDifferently,
  onChangeBeside,
}: Props) {
  const nav = useNav();
  const { device } = usePlatform();
  const photos = useService(photoService);
  const { units } = useProfile();

  const sideOf = ({ photoId, blurred, date, lengthCm, measured }: GrowthEntry) => ({
    photoId,
    blurred,
    caption: formatShortDay(date),
    detail: lengthCm === null ? undefined : `${formatLength(lengthCm, units)} ${measured}`,
  });
  const [left, right] = [sideOf(earlier), sideOf(later)];
  const change = changeCm === null ? undefined : formatChange(changeCm, units);
  const headline = change ? `${change} over ${span}` : `${span} apart`;
  const draw = () => photos.sideBySide(left, right, headline);
  const picture = useQuery({
    queryKey: ['comparison', left, right, headline],
    queryFn: draw,
    staleTime: Infinity,
    gcTime: 0,
  });

  async function share() {
    const { bytes } = picture.data ?? (await draw());
    await device.shareFile({
      name: `growth-${earlier.date}-to-${later.date}.jpg`,
      type: 'image/jpeg',
      bytes,
    });
  }

  async function post() {
    const copy = picture.data ?? (await draw());
    photos.pass(copy);
    nav.navigate('NewPost', { topic: 'length_check', title: headline, photoId: copy.id });
  }

  return (
    <Screen
      title="Then and now"
      footer={
        <>
          <Button label="Save or share" onPress={share} />
          <TextButton label="Post as a length check" onPress={post} />
        </>
      }
    >
      {picture.data ? (
        // The picture's headline is for sharing. Here the card says it, in text that can be enlarged and read aloud.
        <Box
          style={{
            aspectRatio: picture.data.width / (picture.data.height - HEADLINE_BAND),
            overflow: 'hidden',
            borderRadius: radius.card,
          }}
        >
          <Photo
            id={picture.data}
            size="full"
            label={[left, right]
              .map(({ caption, detail }) => [caption, detail].filter(Boolean).join(', '))
              .join(', beside ')}
            style={{ aspectRatio: picture.data.width / picture.data.height }}
          />
        </Box>
      ) : (
        // Thumbnails answer her tap while the full picture is drawn.
        <Row top gap={8} style={{ padding: 8, aspectRatio: 1.3 }}>
          {[left, right].map(
            ({ photoId, caption }, index) =>
              photoId !== null && (
                <Photo
                  key={index}
                  id={photoId}
                  size="thumb"
                  label={caption}
                  style={{ flex: 1, maxWidth: '50%' }}
                />
              ),
          )}
        </Row>
      )}
      {picture.error && (
        <Notice tone="caution" message={describeError(picture.error)}>
          <TextButton label="Try again" color="caution" onPress={() => picture.refetch()} />
        </Notice>
      )}
      <Row wrap gap={8}>
        <Button
          grow
          size="small"
          variant="soft"
          label="Change first"
          onPress={() => onChangeBeside(later.id)}
        />
        <Button
          grow
          size="small"
          variant="soft"
          label="Change second"
          onPress={() => onChangeBeside(earlier.id)}
        />
      </Row>
      <Card style={{ gap: 0 }}>
        <Text variant="display" center>
          {change ?? span}
        </Text>
        <Text color="quiet" center>
          {change ? `over ${span}` : 'Add a length to both to see the change.'}
        </Text>
      </Card>
      {measuredDifferently && (
        <Notice
          tone="caution"
          icon={Ruler}
          title="Measured two ways"
          message={`The first is ${earlier.measured} and the second is ${later.measured}, so much of this difference is shrinkage.`}
        />
      )}
      {trims > 0 && (
        <Notice
          icon={Scissors}
          title={`${count(trims, 'trim')} in between`}
          message="Your hair grew more than this shows."
        />
      )}
      <OlderEntriesGate />
    </Screen>
  );
}
