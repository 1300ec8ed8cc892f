import type { ParsedOf } from '@hair/core/api';
import { PHOTO_TYPE, type PhotoLinks, type photoRoutes, type PhotoSize } from '@hair/core/photos';
import type { Context } from '../../context';
import { MINUTE } from '../../durations';
import { FileReply, forbidden, notFound } from '../../http';
import type { Module } from '../../module';
import { keyOf, openPhoto, rowOf } from './albums';
import type { PhotoAddress } from './tables';

const PURPOSE = 'photo-link';
const SHORTEST_LIFE = 10 * MINUTE;
/** Links made within one step are the same, so a feed that refreshes does not load its pictures again. */
const STEP = 5 * MINUTE;

/** The module of this type is asked on every read of a post's photo. Without one, none is served. */
export interface PostPhotoGate extends Module {
  maySeePost: (context: Context, postId: string, viewerId: string) => Promise<boolean>;
}

const isGate = (module: Module): module is PostPhotoGate => 'maySeePost' in module;

const claim = (photo: PhotoAddress, size: PhotoSize, viewer: string, expires: number) =>
  `${keyOf(photo, size)} ${viewer} ${expires}`;

/** A link for a member who may see the photo. */
export function signLink(
  { signer, clock }: Context,
  photo: PhotoAddress,
  size: PhotoSize,
  viewerId: string,
): string {
  const expires = Math.ceil((clock.now() + SHORTEST_LIFE) / STEP) * STEP;
  const signature = signer.sign(PURPOSE, claim(photo, size, viewerId, expires));
  return `/files/${photo.album}/${photo.albumId}/${photo.id}/${size}?viewer=${viewerId}&expires=${expires}&signature=${signature}`;
}

export const signPhoto = (context: Context, photo: PhotoAddress, viewerId: string): PhotoLinks => ({
  thumb: signLink(context, photo, 'thumb', viewerId),
  full: signLink(context, photo, 'full', viewerId),
});

async function isStillShown(context: Context, photo: PhotoAddress, viewerId: string): Promise<boolean> {
  if (!(await rowOf(context.db, photo).executeTakeFirst())) return false;
  if (photo.album === 'users') return photo.albumId === viewerId;
  return context.modules.find(isGate)?.maySeePost(context, photo.albumId, viewerId) ?? false;
}

export async function serveLink(
  context: Context,
  { params: { size, ...photo }, query: { viewer, expires, signature } }: ParsedOf<typeof photoRoutes.file>,
): Promise<FileReply> {
  const genuine = context.signer.verify(PURPOSE, claim(photo, size, viewer, expires), signature);
  if (!genuine || expires <= context.clock.now()) throw forbidden('This link to a photo no longer works.');

  const file = (await isStillShown(context, photo, viewer)) && (await openPhoto(context, photo, size));
  if (!file) throw notFound('This photo is no longer here.');
  return new FileReply(file.stream, {
    'content-type': PHOTO_TYPE,
    'content-length': file.size,
    // A browser's cache outlasts a sign-out, so her own photos stay out of it.
    'cache-control': photo.album === 'posts' ? 'private, max-age=300' : 'no-store',
  });
}
