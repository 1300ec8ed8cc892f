import { PHOTO_SIDES } from '@hair/core/photos';
import type { PhotoSource } from '../../ports/photos';
import { useService } from '../../services/account';
import { usePlatform } from '../../services/app';
import { photoService, type EditedPhoto, type PhotoSlot } from '../../services/photos';
import { printed } from '../../services/photos/pipeline';
import { BlurStep } from './editor/BlurStep';
import { Cropper } from './editor/Cropper';
import { useEditor } from './editor/useEditor';

/** The way every photo of her comes into the app. Render `editor` anywhere in the screen. */
export function usePhotoEditor() {
  const { choose, darkroom } = usePlatform().photos;
  const { read } = useService(photoService);
  const { open, editor } = useEditor();

  /** Choose, crop and rotate, blur. Null if she backs out. Rejects with `CameraDeniedError`. */
  async function pick(source: PhotoSource): Promise<EditedPhoto | null> {
    const original = await choose(source);
    if (!original) return null;
    return open<EditedPhoto>(({ onDone, onCancel, onFailure }) => (
      <Cropper
        original={original}
        longestSide={PHOTO_SIDES.full}
        hint="Drag the corners to frame your hair."
        action="Next"
        next={(cut, back) => <BlurStep {...cut} onBack={back} onDone={onDone} onCancel={onCancel} />}
        onCancel={onCancel}
        onFailure={onFailure}
      />
    ));
  }

  /** A blurred copy of a photo that she already has, under a new id. Null if she covers nothing. */
  async function blur(photo: PhotoSlot): Promise<EditedPhoto | null> {
    const bytes = typeof photo === 'string' ? await read(photo) : photo.bytes;
    const print = printed(await darkroom.develop(bytes, { longestSide: PHOTO_SIDES.full }));
    const copy = await open<EditedPhoto>(({ onDone, onCancel }) => (
      <BlurStep asked print={print} onDone={onDone} onCancel={onCancel} />
    ));
    return copy?.blurred ? copy : null;
  }

  return { pick, blur, editor };
}
