import { confineCover, offeredCover, type Cover } from '@hair/core/photos';
import CirclePlus from '@lucide/icons/icons/circle-plus';
import CircleX from '@lucide/icons/icons/circle-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Print } from '../../../ports/photos';
import { useLocalValue } from '../../../services/account';
import { usePlatform } from '../../../services/app';
import { finish, type EditedPhoto } from '../../../services/photos/pipeline';
import { Button, Row, Stack, SwitchRow, TextButton } from '../../../ui';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { Page } from '../FullScreen';
import { Circle } from './Circle';
import { Nudges } from './Nudges';
import { PrintImage } from './PrintImage';
import { Stage } from './Stage';
import { useCovers, type Uncropped } from './useCovers';
import { useProof } from './useProof';

const NONE: readonly Cover[] = [];
/** Of a circle's radius. */
const NUDGE = 0.25;

interface Props {
  print: Print;
  from?: Uncropped;
  /** She came here to blur, whatever she chose last time. */
  asked?: boolean;
  onBack?: () => void;
  onDone: (photo: EditedPhoto) => void;
  onCancel: () => void;
}

export function BlurStep({ print, from, asked = false, onBack, onDone, onCancel }: Props) {
  const { darkroom } = usePlatform().photos;
  const [lastChoice = false, remember] = useLocalValue<boolean>('blur-faces');
  const [blurring, setBlurring] = useState(asked || lastChoice);
  const { covers: found = NONE, setCovers, finding, searching } = useCovers(print, from, blurring);
  const covers = blurring ? found : NONE;
  const proof = useProof(print, covers);
  const [selected, select] = useState(0);
  const noCircle = covers.length === 0;
  useAnnouncement(blurring ? finding : undefined);

  function choose(blur: boolean) {
    setBlurring(blur);
    return remember(blur);
  }

  const change = (index: number, edit: (cover: Cover) => Cover) =>
    setCovers(covers.map((cover, each) => (each === index ? confineCover(edit(cover), print) : cover)));

  function add() {
    // Turning blur on covers each face or else offers a circle.
    if (!blurring) return choose(true);
    select(covers.length);
    setCovers([...covers, offeredCover(print, covers.length)]);
    return undefined;
  }

  function remove() {
    select(0);
    setCovers(covers.filter((_, index) => index !== selected));
  }

  async function done() {
    onDone(await finish(darkroom, await proof.settle(), !noCircle));
  }

  return (
    <Page
      title="Blur faces"
      exit={<TextButton label="Cancel" onPress={onCancel} />}
      tools={
        <Stack gap={4}>
          <View aria-live="polite">
            <SwitchRow
              title="Blur faces"
              detail={blurring ? finding : 'Hides your face and keeps your hair in view.'}
              value={blurring}
              onChange={choose}
            />
          </View>
          <Nudges
            thing="circle"
            disabled={noCircle}
            onMove={(way) =>
              change(selected, ({ x, y, radius }) => ({
                x: x + way.x * radius * NUDGE,
                y: y + way.y * radius * NUDGE,
                radius,
              }))
            }
            onScale={(factor) => change(selected, (cover) => ({ ...cover, radius: cover.radius * factor }))}
          />
          <Row spread wrap gap={0}>
            <TextButton
              label="Add circle"
              icon={CirclePlus}
              color="text"
              disabled={searching}
              onPress={add}
            />
            <TextButton
              label="Remove circle"
              icon={CircleX}
              color="text"
              disabled={noCircle}
              onPress={remove}
            />
          </Row>
        </Stack>
      }
      actions={
        <>
          {onBack && <Button grow label="Back" variant="soft" onPress={onBack} />}
          <Button grow label="Use photo" busy={searching} disabled={searching} onPress={done} />
        </>
      }
    >
      <Stage photo={print}>
        {(shown) => (
          <>
            {/* The drawing before stays underneath, so nothing flashes while the new one is decoded. */}
            <PrintImage print={proof.before} />
            <PrintImage print={proof.latest} label="Your photo, as it will be saved" />
            <View
              role="radiogroup"
              aria-label="Circles"
              aria-busy={proof.stale}
              style={StyleSheet.absoluteFill}
            >
              {covers.map((cover, index) => (
                <Circle
                  key={index}
                  label={`Circle ${index + 1}`}
                  cover={cover}
                  photo={print}
                  scale={shown.width / print.width}
                  selected={index === selected}
                  pending={proof.stale}
                  onSelect={() => select(index)}
                  onChange={(next) => change(index, () => next)}
                />
              ))}
            </View>
          </>
        )}
      </Stage>
    </Page>
  );
}
