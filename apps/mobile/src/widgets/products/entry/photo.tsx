import Camera from '@lucide/icons/icons/camera';
import CameraOff from '@lucide/icons/icons/camera-off';
import Images from '@lucide/icons/icons/images';
import ScanText from '@lucide/icons/icons/scan-text';
import type { ReactNode } from 'react';
import { Box, Button, Card, Notice, ProgressBar, Row, Text, TextButton } from '../../../ui';
import type { ListEntry } from './useListEntry';

export const CAMERA_DENIED = {
  icon: CameraOff,
  title: 'The camera is off for this app',
  message: 'You can allow it in your settings, or carry on without it.',
};

const PROBLEMS = {
  denied: CAMERA_DENIED,
  blank: {
    icon: ScanText,
    title: 'We found nothing new to read',
    message: 'Try again closer up, in even light, with the list in focus.',
  },
  failed: {
    icon: ScanText,
    title: 'We couldn’t read that photo',
    message: 'Please try again. In a browser, the first photo needs a connection.',
  },
};

/** How the reading of a photo is going. `otherWays` are offered when photos are out of the question. */
export function PhotoStatus({ entry, otherWays }: { entry: ListEntry; otherWays?: ReactNode }) {
  const { progress, problem, stop } = entry;
  if (progress !== null) {
    return (
      <Card style={{ paddingTop: 4, gap: 0 }}>
        <Row spread wrap gap={0}>
          <Text variant="strong">Reading the label</Text>
          <TextButton label="Stop" onPress={stop} />
        </Row>
        <ProgressBar label="Reading the label" fraction={progress} />
      </Card>
    );
  }
  return (
    problem && (
      <Box role="alert">
        <Notice tone="caution" {...PROBLEMS[problem]}>
          {problem !== 'blank' && otherWays}
        </Notice>
      </Box>
    )
  );
}

export function PhotoActions({
  entry: { text, reading, photograph },
  leading,
}: {
  entry: ListEntry;
  leading?: boolean;
}) {
  if (reading) return null;
  const main = leading && text === '';
  return (
    <Row wrap gap={0} style={{ columnGap: 16, justifyContent: 'center' }}>
      <Button
        grow
        label={text === '' ? 'Photograph the ingredients' : 'Add another photo'}
        icon={Camera}
        variant={main ? 'primary' : 'soft'}
        size={main ? 'regular' : 'small'}
        onPress={() => photograph('camera')}
      />
      <TextButton label="Gallery" icon={Images} onPress={() => photograph('gallery')} />
    </Row>
  );
}
