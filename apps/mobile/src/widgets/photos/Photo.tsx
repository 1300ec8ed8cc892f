import type { PhotoSize } from '@hair/core/photos';
import CloudAlert from '@lucide/icons/icons/cloud-exclamation-point';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { useSyncExternalStore } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useService } from '../../services/account';
import { photoService, type PhotoSlot } from '../../services/photos';
import { usePhotoUri } from '../../services/photos/usePhotoUri';
import { Coil, Icon, radius, themed, type IconShape } from '../../ui';

const MARKS = {
  queued: { icon: CloudUpload, words: 'waiting to upload' },
  refused: { icon: CloudAlert, words: 'not uploaded yet' },
  awaited: { icon: CloudDownload, words: 'not on this device yet' },
};

interface Look {
  /** A thumbnail fills its box. A full photo is shown whole. */
  size: PhotoSize;
  label: string;
  /** Give it a width, and a height or an aspect ratio. Without one it is as wide as its parent, and 3:4. */
  style?: StyleProp<ViewStyle>;
}

function Frame({
  uri,
  mark,
  size,
  label,
  style,
}: Look & { uri?: string; mark?: { icon: IconShape; words: string } }) {
  const styles = useStyles();
  const shaped = StyleSheet.flatten(style)?.height !== undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={mark ? `${label}, ${mark.words}` : label}
      style={[styles.frame, !shaped && styles.portrait, style]}
    >
      {uri !== undefined ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        mark === MARKS.awaited && <Coil height={40} color="outline" />
      )}
      {mark && (
        <View style={styles.mark}>
          <Icon shape={mark.icon} color="onHero" size={14} />
        </View>
      )}
    </View>
  );
}

function SavedPhoto({ id, ...look }: Look & { id: string }) {
  const { queued } = useService(photoService);
  const { uri, awaited } = usePhotoUri(id, look.size);
  const upload = useSyncExternalStore(queued.subscribe, () => {
    const entry = queued.get().get(id);
    return entry && (entry.refusal === undefined ? MARKS.queued : MARKS.refused);
  });
  return <Frame uri={uri} mark={awaited ? MARKS.awaited : upload} {...look} />;
}

/** One of her photos, by its id or straight from the editor. A placeholder stands in until it reaches this device. */
export function Photo({ id, ...look }: Look & { id: PhotoSlot }) {
  return typeof id === 'string' ? (
    <SavedPhoto key={`${id} ${look.size}`} id={id} {...look} />
  ) : (
    <Frame uri={id.uri} {...look} />
  );
}

const useStyles = themed(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.soft,
  },
  portrait: { aspectRatio: 3 / 4 },
  mark: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 5,
    borderRadius: 12,
    backgroundColor: colors.scrim,
  },
}));
