import { ReadableError } from '@hair/client';
import { createPhotos } from '@hair/client/photos';
import { photoFileName, type PhotoSize } from '@hair/core/photos';
import * as z from 'zod';
import type { Panel } from '../../ports/photos';
import { accountService } from '../account';
import { EditedPhoto, finish, printed } from './pipeline';

/** The id of a photo that she has saved, or a photo that she has not. */
export type PhotoSlot = string | EditedPhoto;

/** For the form field that a `PhotosField` fills. */
export const photoSlotsSchema = z.array(z.union([z.string(), z.instanceof(EditedPhoto)]));

interface Side extends Omit<Panel, 'bytes'> {
  photoId: string | null;
  blurred: boolean;
}

export const photoService = accountService((account, { photos: ports, client }) => {
  const photos = createPhotos(account, ports.files, client);
  ports.clearTemporary().catch(console.error);
  account.onWipe(ports.clearTemporary);

  let passed: EditedPhoto | undefined;

  async function read(id: string): Promise<Uint8Array> {
    if (passed?.id === id) return passed.bytes;
    const stored = () => ports.files.read(photos.folder, photoFileName(id, 'full'));
    const bytes = (await stored()) ?? (await photos.fetch(id, 'full').then(stored));
    if (!bytes) throw new ReadableError('This photo hasn’t arrived from your other device yet.');
    return bytes;
  }

  const panelOf = async ({ photoId, caption, detail }: Side): Promise<Panel> => ({
    bytes: photoId === null ? undefined : await read(photoId),
    caption,
    detail,
  });

  return {
    /** Lets the next screen `read` a photo by its id, without storing it. */
    pass: (photo: EditedPhoto) => void (passed = photo),
    /** Stores and queues a form's new photos, and resolves to the ids of them all. Save their record next. */
    async keepAll(slots: readonly PhotoSlot[]): Promise<string[]> {
      for (const slot of slots) if (typeof slot !== 'string') await photos.keep(slot);
      return slots.map((slot) => (typeof slot === 'string' ? slot : slot.id));
    },
    /** The full JPEG, fetched first if this device lacks it. */
    read,
    /** Makes these a named draft's photos, which outlast a restart and are never uploaded. `[]` lets them go. */
    hold: (draft: string, held: readonly EditedPhoto[]) => photos.hold(draft, held),
    held: async (draft: string) => (await photos.held(draft)).map((data) => new EditedPhoto(data)),
    /** Two of her photos as one picture, which counts as blurred if each photo in it is. */
    async sideBySide(left: Side, right: Side, headline: string): Promise<EditedPhoto> {
      const panels = await Promise.all([panelOf(left), panelOf(right)]);
      const blurred = [left, right].every((side) => side.blurred || side.photoId === null);
      return finish(ports.darkroom, printed(await ports.darkroom.sideBySide(panels, headline)), blurred);
    },
    show: (id: string, size: PhotoSize) => ports.show(photos.folder, photoFileName(id, size)),
    fetch: photos.fetch,
    queued: photos.queued,
  };
});
