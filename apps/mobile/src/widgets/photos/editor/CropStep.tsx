import { moveCrop, scaleCrop, turn, turnedSize, UNFRAMED, type Framing } from '@hair/core/photos';
import type { Box } from '@hair/core/recognition';
import RotateCw from '@lucide/icons/icons/rotate-cw';
import Undo2 from '@lucide/icons/icons/undo-2';
import { View } from 'react-native';
import type { Print } from '../../../ports/photos';
import { Button, Row, Stack, Text, TextButton } from '../../../ui';
import { Page } from '../FullScreen';
import { CropFrame } from './CropFrame';
import { Nudges } from './Nudges';
import { PrintImage } from './PrintImage';
import { Stage } from './Stage';

const NUDGE = 0.04;

export interface CropWords {
  hint: string;
  /** The main button's label. */
  action: string;
}

interface Props extends CropWords {
  print: Print;
  framing: Framing;
  onChange: (framing: Framing) => void;
  onDone: () => Promise<void>;
  onCancel: () => void;
}

export function CropStep({ print, framing, hint, action, onChange, onDone, onCancel }: Props) {
  const { turns, crop } = framing;
  const setCrop = (next: Box) => onChange({ turns, crop: next });
  return (
    <Page
      title="Crop and rotate"
      exit={<TextButton label="Cancel" onPress={onCancel} />}
      tools={
        <Stack gap={8}>
          <Text variant="small" color="quiet" center>
            {hint}
          </Text>
          <Nudges
            thing="crop"
            onMove={({ x, y }) => setCrop(moveCrop(crop, { x: x * NUDGE, y: y * NUDGE }))}
            onScale={(factor) => setCrop(scaleCrop(crop, factor))}
          />
          <Row spread wrap gap={0}>
            <TextButton label="Rotate" icon={RotateCw} color="text" onPress={() => onChange(turn(framing))} />
            <TextButton
              label="Reset"
              icon={Undo2}
              color="text"
              disabled={framing === UNFRAMED}
              onPress={() => onChange(UNFRAMED)}
            />
          </Row>
        </Stack>
      }
      actions={<Button grow label={action} onPress={onDone} />}
    >
      <Stage photo={turnedSize(print, turns)}>
        {(shown) => {
          const unturned = turnedSize(shown, turns);
          return (
            <>
              <View
                style={{
                  ...unturned,
                  position: 'absolute',
                  left: (shown.width - unturned.width) / 2,
                  top: (shown.height - unturned.height) / 2,
                  transform: [{ rotate: `${90 * turns}deg` }],
                }}
              >
                <PrintImage print={print} label="Your photo" />
              </View>
              <CropFrame shown={shown} crop={crop} onChange={setCrop} />
            </>
          );
        }}
      </Stage>
    </Page>
  );
}
