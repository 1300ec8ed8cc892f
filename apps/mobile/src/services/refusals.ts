import type { Account, SyncStatus } from '@hair/client';
import { PHOTO_KINDS, photoIdsOf } from '@hair/core/records';
import { useAccount, useService, useSyncStatus } from './account';
import { useObserved } from './app';
import { photoService } from './photos';

/** A record that the API turned away or, with `photoId`, one of that record's photos. */
export type Refusal = SyncStatus['refused'][number] & { photoId?: string };

const recordsShowing = ({ records }: Account, photoId: string) =>
  PHOTO_KINDS.flatMap((kind) =>
    records
      .observe(kind)
      .get()
      .filter((record) => photoIdsOf(kind, record).includes(photoId))
      .map(({ id }) => ({ kind, id })),
  );

export function useRefusals(): Refusal[] {
  const account = useAccount();
  const { refused } = useSyncStatus();
  const queued = useObserved(useService(photoService).queued);
  const photos = [...queued].flatMap(([photoId, { refusal: reason }]) =>
    reason === undefined
      ? []
      : recordsShowing(account, photoId).map((shown) => ({ ...shown, reason, photoId })),
  );
  return [...refused, ...photos];
}
