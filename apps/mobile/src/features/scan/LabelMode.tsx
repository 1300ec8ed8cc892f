import Camera from '@lucide/icons/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Text } from '../../ui';
import { ListText } from '../../widgets/products/entry/ListText';
import { PhotoActions, PhotoStatus } from '../../widgets/products/entry/photo';
import type { ListEntry } from '../../widgets/products/entry/useListEntry';
import { LabelDrawing } from './LabelDrawing';

export function LabelMode({ entry, otherWays }: { entry: ListEntry; otherWays: ReactNode }) {
  const status = <PhotoStatus entry={entry} otherWays={otherWays} />;
  if (entry.text !== '') {
    return (
      <>
        <ListText
          entry={entry}
          hint="Fix anything we misread. If the list goes on around the bottle, add another photo."
        />
        {status}
        <PhotoActions entry={entry} />
      </>
    );
  }
  return (
    <>
      {status}
      <Card style={styles.guide}>
        <LabelDrawing />
        <Text variant="heading" level={2} center>
          {entry.reading ? 'Got it' : 'Photograph the ingredients'}
        </Text>
        <Text variant="small" color="quiet" center>
          {!entry.reading && 'Get close, and tilt the bottle away from glare. '}
          The photo is read on this device and goes nowhere else.
        </Text>
      </Card>
    </>
  );
}

export function PhotoButtons({ entry: { photograph, reading } }: { entry: ListEntry }) {
  return (
    <Row wrap>
      <Button label="Gallery" variant="soft" disabled={reading} onPress={() => photograph('gallery')} />
      <Button grow label="Take photo" icon={Camera} disabled={reading} onPress={() => photograph('camera')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
});
