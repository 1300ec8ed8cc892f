import type { PostPhotoGate } from '../media';
import { unlinkWriting } from './herData';
import { maySeePost, sweepImages } from './images';
import { attachSocket } from './live/socket';
import { routes } from './routes';

export { lockHerThreads, readCommunityWriting } from './herData';
export { milliseconds, readPage, signImages, toWriting, writingColumns, type WritingRow } from './rows';
export { requireConfirmedEmail } from './standing';
export type { StoredImage } from './tables';
export { changeWriting, lockWriting, otherAuthorOf, queuedSince, type Locked } from './writings';

export const communityModule: PostPhotoGate = {
  routes,
  attach: attachSocket,
  maySeePost,
  sweep: sweepImages,
  erase: (_context, tx, erasure) => unlinkWriting(tx, erasure),
};
