import { photoRoutes } from '@hair/core/photos';
import type { Context } from '../../context';
import { handle, handleUpload, OK, type Endpoint } from '../../http';
import { photoIdsInUse } from '../sync';
import { listPhotos, memberAlbum } from './albums';
import { PHOTO_UPLOAD } from './encode';
import { serveLink, signPhoto } from './links';
import { storePhoto, unusedPhoto } from './store';

const storedIds = async (context: Context, userId: string) =>
  new Set((await listPhotos(context, memberAlbum(userId))).map(({ id }) => id));

export const routes = (context: Context): Endpoint[] => [
  handle(photoRoutes.inventory, async ({ member }) => {
    const shown = await photoIdsInUse(context.db, member.id);
    const stored = await storedIds(context, member.id);
    return { stored: [...stored], awaited: [...shown].filter((id) => !stored.has(id)) };
  }),

  handleUpload(
    photoRoutes.upload,
    async ({ params: { id }, body, member }) => {
      await storePhoto(context, {
        ...memberAlbum(member.id),
        id,
        userId: member.id,
        bytes: body,
        // Records sync first. An upload that arrives after its entry's deletion would otherwise stay for good.
        async admit(tx) {
          if (!(await photoIdsInUse(tx, member.id)).has(id)) throw unusedPhoto();
        },
      });
      return OK;
    },
    PHOTO_UPLOAD,
  ),

  handle(photoRoutes.links, async ({ params: { id }, member }) => {
    const stored = await storedIds(context, member.id);
    return {
      links: stored.has(id) ? signPhoto(context, { ...memberAlbum(member.id), id }, member.id) : null,
    };
  }),

  handle(photoRoutes.file, (link) => serveLink(context, link)),
];
