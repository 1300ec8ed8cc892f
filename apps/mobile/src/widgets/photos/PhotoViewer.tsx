import CloudUpload from '@lucide/icons/icons/cloud-upload';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useService } from '../../services/account';
import { useObserved } from '../../services/app';
import { photoService, type PhotoSlot } from '../../services/photos';
import { IconButton, Notice } from '../../ui';
import { FullScreen, Page } from './FullScreen';
import { Photo } from './Photo';

interface Props {
  id: PhotoSlot;
  label: string;
  onClose: () => void;
  /** Buttons, under the photo. */
  children?: ReactNode;
}

/** One of her photos on the whole screen. It is open for as long as it is rendered. */
export function PhotoViewer({ id, label, onClose, children }: Props) {
  const queued = useObserved(useService(photoService).queued);
  const upload = typeof id === 'string' ? queued.get(id) : undefined;
  return (
    <FullScreen label={label} onClose={onClose}>
      <Page
        title={label}
        exit={<IconButton label="Close" icon={X} onPress={onClose} />}
        tools={
          upload && (
            <Notice
              icon={CloudUpload}
              title="Saved on this device"
              message={upload.refusal ?? 'It will upload as soon as there’s a connection.'}
            />
          )
        }
        actions={children}
      >
        <Photo id={id} size="full" label={label} style={styles.photo} />
      </Page>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
