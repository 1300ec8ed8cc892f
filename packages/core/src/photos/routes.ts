import * as z from 'zod';
import { okSchema, route } from '../api';
import { photoIdSchema } from '../text';
import { PHOTO_SIZES } from './files';

/** Signed, short-lived paths. Put `api.baseUrl` before one to make its address. */
export const photoLinksSchema = z.object({ thumb: z.string(), full: z.string() });
export type PhotoLinks = z.infer<typeof photoLinksSchema>;

/** The code of the refusal of a photo that nothing shows, as when its entry has just been deleted. */
export const PHOTO_UNUSED = 'photo_unused';

const params = z.object({ id: photoIdSchema });

export const photoRoutes = {
  inventory: route({
    method: 'GET',
    path: '/photos',
    access: 'member',
    summary: 'The photos that her synced records show: those stored, and those still awaited',
    response: z.object({ stored: z.array(z.string()), awaited: z.array(z.string()) }),
  }),
  upload: route({
    method: 'PUT',
    path: '/photos/:id',
    access: 'member',
    summary: 'Store a JPEG that one of her synced records shows. Repeating it changes nothing',
    params,
    response: okSchema,
  }),
  links: route({
    method: 'GET',
    path: '/photos/:id',
    access: 'member',
    summary: 'Signed links to a photo of hers, or null until it has been uploaded',
    params,
    response: z.object({ links: photoLinksSchema.nullable() }),
  }),
  file: route({
    method: 'GET',
    path: '/files/:album/:albumId/:id/:size',
    access: 'public',
    summary: 'The JPEG that a signed link names',
    params: params.extend({
      album: z.enum(['users', 'posts']),
      albumId: z.uuid(),
      size: z.enum(PHOTO_SIZES),
    }),
    query: z.object({ viewer: z.uuid(), expires: z.coerce.number().int(), signature: z.string() }),
    response: z.unknown(),
  }),
};
