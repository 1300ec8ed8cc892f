import { PHOTO_SIDES, UNFRAMED } from '@hair/core/photos';
import { useEffect, useState, type ReactNode } from 'react';
import type { Print } from '../../../ports/photos';
import { usePlatform } from '../../../services/app';
import { printed } from '../../../services/photos/pipeline';
import { Loading, TextButton } from '../../../ui';
import { Page } from '../FullScreen';
import { CropStep, type CropWords } from './CropStep';

interface Props extends CropWords {
  original: Uint8Array;
  longestSide: number;
  /** Takes the cropped photo, when cropping is the last step. */
  onCropped?: (print: Print) => void;
  /** Otherwise, the step that follows. */
  next?: (print: Print, back: () => void) => ReactNode;
  onCancel: () => void;
  onFailure: (error: unknown) => void;
}

/** Opens a picture and has her frame it. The crop is cut from the original, so it keeps all the detail there is. */
export function Cropper({ original, longestSide, onCropped, next, onCancel, onFailure, ...words }: Props) {
  const { darkroom } = usePlatform().photos;
  const [whole, setWhole] = useState<Print>();
  const [framing, setFraming] = useState(UNFRAMED);
  const [cropped, setCropped] = useState<Print>();

  useEffect(() => {
    darkroom.develop(original, { longestSide: PHOTO_SIDES.full }).then(printed).then(setWhole, onFailure);
  }, [darkroom, original, onFailure]);

  if (!whole) {
    return (
      <Page title="Crop and rotate" exit={<TextButton label="Cancel" onPress={onCancel} />}>
        <Loading label="Opening your photo" />
      </Page>
    );
  }
  if (cropped && next) return next(cropped, () => setCropped(undefined));

  const cut = async () => {
    const untouched = framing === UNFRAMED && longestSide === PHOTO_SIDES.full;
    const print = untouched ? whole : printed(await darkroom.develop(original, { framing, longestSide }));
    (onCropped ?? setCropped)(print);
  };
  return (
    <CropStep
      print={whole}
      framing={framing}
      onChange={setFraming}
      onDone={cut}
      onCancel={onCancel}
      {...words}
    />
  );
}
