import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type Skia as WholeSkia,
  type SkImage,
} from '@shopify/react-native-skia/lib/module/skia/types';
import type { Box, Size } from '@hair/core/recognition';
import type { Print } from '../../../ports/photos';

const QUALITY = 90;

export type Skia = Pick<WholeSkia, 'Color' | 'Data' | 'Font' | 'Image' | 'Paint' | 'RRectXY' | 'Surface'>;

/** Skia, and a way to have its objects freed when the job ends: no garbage collector sees their memory. */
export interface Bench {
  skia: Skia;
  own: <T extends { dispose(): void }>(object: T | null) => T;
}

export function atBench<T>(skia: Skia, job: (bench: Bench) => T): T {
  const owned: { dispose(): void }[] = [];
  const own: Bench['own'] = (object) => {
    if (!object) throw new Error('Skia is out of memory.');
    owned.push(object);
    return object;
  };
  try {
    return job({ skia, own });
  } finally {
    for (const object of owned.reverse()) object.dispose();
  }
}

/** Skia applies the EXIF orientation as it decodes. */
export function decode({ skia, own }: Bench, bytes: Uint8Array): SkImage | null {
  const image = skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(bytes)));
  return image && own(image);
}

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

export type Sheet = ReturnType<typeof newSheet>;

/** An opaque surface in memory. */
export function newSheet({ skia, own }: Bench, { width, height }: Size, ground = 'white') {
  const surface = own(skia.Surface.Make(width, height));
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(ground));
  const snapshot = () => own(surface.makeImageSnapshot());

  return {
    canvas,
    snapshot,
    /** Stretches all of an image over a box. */
    place(image: SkImage, box: Box) {
      canvas.save();
      canvas.translate(box.x, box.y);
      canvas.scale(box.width / image.width(), box.height / image.height());
      // Not drawImageRectOptions: on phones it turns mipmaps off, and fine coils would shrink to speckle.
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, null);
      canvas.restore();
    },
    print: (): Print => ({ bytes: snapshot().encodeToBytes(ImageFormat.JPEG, QUALITY), width, height }),
  };
}
