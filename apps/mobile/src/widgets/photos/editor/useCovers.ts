import { coverOfFace, facesAfterCrop, offeredCover, type Cover, type Framing } from '@hair/core/photos';
import { useEffect, useState } from 'react';
import type { Print } from '../../../ports/photos';
import type { Platform } from '../../../ports/platform';
import { usePlatform } from '../../../services/app';

/** The photo that a print was cut from. */
export interface Uncropped {
  whole: Print;
  framing: Framing;
}

async function search({ photos, readers }: Platform, { bytes, width, height }: Print) {
  const { uri, release } = await photos.lend(bytes);
  return { width, height, faces: await readers.findFaces({ uri, width, height }).finally(release) };
}

async function findFaces(platform: Platform, print: Print, from: Uncropped | undefined) {
  if (!from) return (await search(platform, print)).faces;
  const [whole, cropped] = await Promise.all([search(platform, from.whole), search(platform, print)]);
  return facesAfterCrop(whole, from.framing, cropped);
}

function describeFaces(count: number | undefined): string {
  if (count === undefined) return 'We couldn’t look for faces. Move the circle over yours.';
  if (count === 0) return 'No face found. Move the circle into place, or remove it.';
  return `${count === 1 ? '1 face' : `${count} faces`} found. Drag a circle to adjust it.`;
}

/** The circles on a photo: undefined until `wanted`, then one on each face, or one for her to place. */
export function useCovers(print: Print, from: Uncropped | undefined, wanted: boolean) {
  const platform = usePlatform();
  const [covers, setCovers] = useState<readonly Cover[]>();
  const [finding, setFinding] = useState('Looking for faces…');
  const searching = wanted && covers === undefined;

  useEffect(() => {
    if (!searching) return;
    let current = true;
    void findFaces(platform, print, from)
      .catch(() => undefined)
      .then((faces) => {
        if (!current) return;
        setFinding(describeFaces(faces?.length));
        setCovers(faces?.length ? faces.map(coverOfFace) : [offeredCover(print, 0)]);
      });
    return () => {
      current = false;
    };
  }, [platform, print, from, searching]);

  return { covers, setCovers, finding, searching };
}
