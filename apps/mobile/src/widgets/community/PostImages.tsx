import type { PostImage } from '@hair/core/community';
import ImageOff from '@lucide/icons/icons/image-off';
import X from '@lucide/icons/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAccount } from '../../services/account';
import { Button, Icon, IconButton, Press, radius, themed } from '../../ui';
import { FullScreen, Page } from '../photos/FullScreen';

type Thumbnail = Omit<PostImage, 'full'>;

interface Props<Shown = Thumbnail> {
  images: readonly Shown[];
  /** Fetches new links, since these last only minutes. It must keep its identity between renders. */
  renew: () => unknown;
}

const labelOf = (images: readonly PostImage[], index: number) => `Photo ${index + 1} of ${images.length}`;

function Picture({ link, whole, renew }: Pick<Props, 'renew'> & { link: string; whole?: boolean }) {
  const styles = useStyles();
  const uri = useAccount().api.baseUrl + link;
  const [failed, setFailed] = useState<string>();
  const onError = useCallback(() => {
    setFailed(uri);
    renew();
  }, [uri, renew]);
  return (
    <View style={styles.picture}>
      {failed === uri ? (
        <Icon shape={ImageOff} color="quiet" size={28} />
      ) : (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function Mosaic({
  images,
  tile,
}: Pick<Props, 'images'> & { tile: (image: Thumbnail, index: number) => ReactNode }) {
  const styles = useStyles();
  const columns = images.length === 4 ? 2 : images.length;
  if (columns === 0) return null;
  return (
    <View style={styles.mosaic}>
      {images.map((image, index) => {
        // One alone keeps its shape where it can, so that a then-and-now picture shows whole.
        const aspectRatio = columns === 1 ? Math.min(2, Math.max(0.9, image.width / image.height)) : 1;
        return (
          <View key={image.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <View style={[styles.tile, { aspectRatio }]}>{tile(image, index)}</View>
          </View>
        );
      })}
    </View>
  );
}

/** A post's images, for a card that is itself a button. */
export const PostThumbnails = ({ images, renew }: Props) => (
  <Mosaic images={images} tile={(image) => <Picture link={image.thumb} renew={renew} />} />
);

/** A post's images, each of which opens on the whole screen. */
export function PostImages({ images, renew }: Props<PostImage>) {
  const [viewing, view] = useState(-1);
  const viewed = images[viewing];
  const label = labelOf(images, viewing);
  const close = () => view(-1);
  const step = (by: number) => () => view((viewing + by + images.length) % images.length);
  return (
    <>
      <Mosaic
        images={images}
        tile={(image, index) => (
          <Press
            aria-label={labelOf(images, index)}
            onPress={() => view(index)}
            style={StyleSheet.absoluteFill}
          >
            <Picture link={image.thumb} renew={renew} />
          </Press>
        )}
      />
      {viewed && (
        <FullScreen label={label} onClose={close}>
          <Page
            title={label}
            exit={<IconButton label="Close" icon={X} onPress={close} />}
            actions={
              images.length > 1 && (
                <>
                  <Button grow variant="soft" label="Previous" onPress={step(-1)} />
                  <Button grow variant="soft" label="Next" onPress={step(1)} />
                </>
              )
            }
          >
            <Picture whole link={viewed.full} renew={renew} />
          </Page>
        </FullScreen>
      )}
    </>
  );
}

const useStyles = themed(({ colors }) => ({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', margin: -2, maxWidth: 520 },
  cell: { padding: 2 },
  tile: { borderRadius: radius.small, backgroundColor: colors.soft },
  picture: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
  },
}));
