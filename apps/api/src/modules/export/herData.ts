import type { Member } from '@hair/core/accounts';
import type { DataOf, Kind, RecordData, Saved } from '@hair/core/records';
import type { Context } from '../../context';
import { readPurchases } from '../billing';
import { readSubmissions } from '../catalogue';
import { currentReader } from '../catalogue/ingredients';
import { readCommunityWriting } from '../community';
import { listPhotos, memberAlbum } from '../media';
import { readRecords } from '../sync';

/** It also holds kinds that only a newer app knows. */
type RecordsByKind = { [K in Kind]?: Saved<DataOf<K>>[] };

async function readRecordsByKind({ db }: Context, userId: string): Promise<RecordsByKind> {
  const byKind = new Map<string, RecordData[]>();
  for (const { kind, id, data } of await readRecords(db, userId)) {
    if (!byKind.has(kind)) byKind.set(kind, []);
    byKind.get(kind)?.push({ ...data, id });
  }
  return Object.fromEntries(byKind);
}

/** Her private photos by id, each named for the entry or style that shows it, so they sort by date. */
async function readPhotos(context: Context, userId: string, { growthEntry = [], style = [] }: RecordsByKind) {
  const prefixes = new Map([
    ...style.flatMap(({ photoIds, installDate }) =>
      photoIds.map((id) => [id, `styles/${installDate}-`] as const),
    ),
    ...growthEntry.map(({ photoId, date }) => [photoId, `growth/${date}-`] as const),
  ]);
  const album = memberAlbum(userId);
  const stored = await listPhotos(context, album);
  return new Map(
    stored.map(({ id }) => [id, { ...album, id, file: `photos/${prefixes.get(id) ?? 'other/'}${id}.jpg` }]),
  );
}

async function readCommunity({ db }: Context, userId: string) {
  const writing = await readCommunityWriting(db, userId);
  const posts = writing.posts.map((post) => {
    const day = post.createdAt.toISOString().slice(0, 10);
    return {
      ...post,
      images: post.images.map((image) => ({
        ...image,
        file: `photos/posts/${day}-${post.id}/${image.id}.jpg`,
      })),
    };
  });
  return { ...writing, posts };
}

async function nameIngredients({ db }: Context, ids: string[] = []) {
  if (ids.length === 0) return [];
  const reader = await currentReader(db);
  return ids.map((id) => reader.ingredient(id)?.inciName ?? id);
}

/** All that the database holds for her export. Once it is read, the export needs no connection. */
export async function readHerData(context: Context, member: Member) {
  const records = await readRecordsByKind(context, member.id);
  return {
    member,
    records,
    dislikedIngredients: await nameIngredients(context, records.profile?.[0]?.dislikedIngredientIds),
    photos: await readPhotos(context, member.id, records),
    community: await readCommunity(context, member.id),
    submissions: await readSubmissions(context.db, member.id),
    purchases: await readPurchases(context.db, member.id),
  };
}

export type HerData = Awaited<ReturnType<typeof readHerData>>;
