import { PHOTO_SIDES, UNFRAMED } from '@hair/core/photos';
import ImageOff from '@lucide/icons/icons/image-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { Print } from '../../../ports/photos';
import { usePlatform } from '../../../services/app';
import { describeError } from '../../../services/errors';
import { printed } from '../../../services/photos/pipeline';
import { Button, EmptyState, Loading, TextButton } from '../../../ui';
import { Page } from '../FullScreen';
import { CropStep, type CropWords } from './CropStep';
import type { Uncropped } from './useCovers';

interface Cut {
  print: Print;
  /** Absent if she cut nothing away. */
  from?: Uncropped;
}

interface Props extends CropWords {
  original: Uint8Array;
  longestSide: number;
  /** Takes the cropped photo, when cropping is the last step. */
  onCropped?: (print: Print) => void;
  /** Otherwise, the step that follows. */
  next?: (cut: Cut, back: () => void) => ReactNode;
  onCancel: () => void;
  onFailure: (error: unknown) => void;
}

/** Opens a picture and has her frame it. The crop is cut from the original, so it keeps all the detail there is. */
export function Cropper({ original, longestSide, onCropped, next, onCancel, onFailure, ...words }: Props) {
  const { darkroom } = usePlatform().photos;
  const [whole, setWhole] = useState<Print>();
  const [framing, setFraming] = useState(UNFRAMED);
  const [cropped, setCropped] = useState<Cut>();
  const [problem, setProblem] = useState<string>();

  // Skia may fail to load on a weak signal. A photo that she has just taken exists nowhere else, so it waits here.
  const open = useCallback(
    () =>
      darkroom
        .develop(original, { longestSide: PHOTO_SIDES.full })
        .then(
          (print) => setWhole(printed(print)),
          (error: unknown) => setProblem(describeError(error)),
        )
        .catch(onFailure),
    [darkroom, original, onFailure],
  );
  useEffect(() => void open(), [open]);

  if (!whole) {
    return (
      <Page title="Crop and rotate" exit={<TextButton label="Cancel" onPress={onCancel} />}>
        {problem === undefined ? (
          <Loading label="Opening your photo" />
        ) : (
          <EmptyState icon={ImageOff} title="Your photo didn’t open" message={problem}>
            <Button label="Try again" onPress={open} />
          </EmptyState>
        )}
      </Page>
    );
  }
  if (cropped && next) return next(cropped, () => setCropped(undefined));

  const cut = async () => {
    const untouched = framing === UNFRAMED && longestSide === PHOTO_SIDES.full;
    const print = untouched ? whole : printed(await darkroom.develop(original, { framing, longestSide }));
    const { width, height } = framing.crop;
    if (onCropped) onCropped(print);
    else setCropped({ print, from: width * height < 1 ? { whole, framing } : undefined });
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
