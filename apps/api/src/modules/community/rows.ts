import type { ListedPost, Page, Post, PostImage, ReviewStatus, Target, Writing } from '@hair/core/community';
import type { CurlPattern } from '@hair/core/profile';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Caller } from '../auth/authenticate';
import { postAlbum, signLink, signPhoto } from '../media';
import type { StoredImage } from './tables';
import { findBlockedWord } from './words';

export const PAGE_SIZE = 10;
const EXCERPT_LENGTH = 220;

/** A timestamp column as milliseconds, which spares the driver from parsing a date. */
export const milliseconds = (column: string) => `round(date_part('epoch', ${column}) * 1000)`;

/** Selects a `WritingRow`. */
export const writingColumns = (table: Target['kind'], body = `${table}.body`) => `
  ${table}.id, ${body} as body, ${table}.status, ${table}.author_id as "authorId",
  (select display_name from users where id = ${table}.author_id) as "displayName",
  ${table}.curl_pattern as "curlPattern",
  ${milliseconds(`${table}.created_at`)} as "createdAt", ${milliseconds(`${table}.edited_at`)} as "editedAt"`;

const postColumns = (body?: string) =>
  sql.raw(
    `${writingColumns('posts', body)}, seq, topic, title, images, reply_count as "replyCount", answered`,
  );

/** Each selects a `PostRow`. */
export const WHOLE_POST = postColumns();
export const LISTED_POST = postColumns(`left(posts.body, ${EXCERPT_LENGTH})`);

export interface WritingRow extends Pick<Writing, 'id' | 'body' | 'createdAt' | 'editedAt'> {
  status: ReviewStatus;
  authorId: string | null;
  displayName: string | null;
  curlPattern: CurlPattern | null;
}

export interface PostRow extends WritingRow, Pick<Post, 'topic' | 'title' | 'replyCount' | 'answered'> {
  seq: number;
  images: StoredImage[];
}

/** A name can take on a blocked word after the writing that it signs was let through. */
export const publicName = ({ settings }: Context, displayName: string): string =>
  findBlockedWord(settings.blockedWords, displayName) === null ? displayName : 'A member';

export function toWriting(context: Context, { member }: Caller, row: WritingRow): Writing {
  const { id, body, createdAt, editedAt, displayName, curlPattern, status } = row;
  const mine = row.authorId === member.id;
  const shown = (name: string) => (mine || member.role === 'moderator' ? name : publicName(context, name));
  return {
    id,
    body,
    createdAt,
    editedAt,
    author:
      displayName === null || curlPattern === null ? null : { displayName: shown(displayName), curlPattern },
    mine,
    status: status === 'reported' ? 'visible' : status,
  };
}

/** The links name her sign-in rather than her, so they end with it and a copied one identifies nobody. */
export function signImages(
  context: Context,
  { signInId }: Caller,
  post: Pick<PostRow, 'id' | 'images'>,
): PostImage[] {
  const { album, albumId } = postAlbum(post.id);
  return post.images.map(({ id, width, height }) => {
    const { thumb, full } = signPhoto(context, { album, albumId, id }, signInId);
    return { id, width, height, thumb, full };
  });
}

function postWith<Image>(images: Image[], context: Context, caller: Caller, row: PostRow) {
  const { topic, title, replyCount, answered } = row;
  return Object.assign(toWriting(context, caller, row), { topic, title, replyCount, answered, images });
}

export const toPost = (context: Context, caller: Caller, row: PostRow): Post =>
  postWith(signImages(context, caller, row), context, caller, row);

export function toListedPost(context: Context, caller: Caller, row: PostRow): ListedPost {
  const { album, albumId } = postAlbum(row.id);
  const thumbnails = row.images.map(({ id, width, height }) => ({
    id,
    width,
    height,
    thumb: signLink(context, { album, albumId, id }, 'thumb', caller.signInId),
  }));
  return postWith(thumbnails, context, caller, row);
}

/** Pages an ordered query by offset, for lists that stay short. */
export async function readPage<Row>(db: Db, query: RawBuilder<Row>, offset = 0): Promise<Page<Row>> {
  const { rows } = await sql<Row>`${query} limit ${PAGE_SIZE + 1} offset ${offset}`.execute(db);
  return { items: rows.slice(0, PAGE_SIZE), next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}
