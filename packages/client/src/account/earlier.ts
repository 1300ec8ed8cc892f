import { supersedes } from '@hair/core/sync';
import { createObservable, type Observable } from '../observable';
import { createQueue } from '../queue';
import type { Rows } from '../records/rows';
import { decodeShard, dirty, type Row } from '../records/shards';
import { accountKeys } from '../storage/keys';
import type { Account, Earlier, EarlierFiles } from '../types';
import type { Roster } from './roster';
import type { AccountScope } from './scope';

type Offer = Pick<Account, 'earlier' | 'adoptEarlier' | 'discardEarlier' | 'onEarlier'>;

/** Offers her the records that another account with her email left on this device. */
export async function offerEarlier(
  { id, storage, state, closed }: AccountScope,
  roster: Observable<Roster>,
  rows: Rows,
): Promise<Offer> {
  const earlier = createObservable<Earlier | null>(null);
  const keepers: EarlierFiles[] = [];
  const inTurn = createQueue();

  async function rowsOf(accountId: string): Promise<Row[]> {
    const folder = accountKeys(accountId).records;
    const shards = await storage.read(folder);
    return [...shards].flatMap(([key, text]) => decodeShard(key.slice(folder.length), text));
  }

  async function find(): Promise<Earlier | null> {
    for (const { member } of roster.get().states.values()) {
      if (member.id === id || member.email !== state.get().member.email) continue;
      if (member.id === earlier.get()?.accountId) return earlier.get();
      const count = (await rowsOf(member.id)).filter((row) => row.data !== null).length;
      if (count > 0) return { accountId: member.id, count };
    }
    return null;
  }

  const look = async () => earlier.set(await find());

  async function adopt(accountId: string) {
    for (const files of keepers) await files.adopt(accountId);
    const theirs = await rowsOf(accountId);
    await rows.change(theirs, (draft) => {
      for (const row of theirs) if (supersedes(row, draft.get(row))) draft.set(dirty(row));
    });
  }

  /** The earlier account goes last, so an answer that is cut short can be given again. */
  const answer = (first?: typeof adopt) =>
    inTurn(async () => {
      const accountId = earlier.get()?.accountId;
      if (accountId === undefined) return;
      await first?.(accountId);
      for (const files of keepers) await files.discard(accountId);
      await storage.clear(accountKeys(accountId).everything);
      await look();
    });

  await look();
  // Another tab may take the offer.
  closed.addEventListener(
    'abort',
    roster.subscribe(() => void inTurn(look)),
  );

  return {
    earlier,
    adoptEarlier: () => answer(adopt),
    discardEarlier: () => answer(),
    onEarlier: (files) => void keepers.push(files),
  };
}
