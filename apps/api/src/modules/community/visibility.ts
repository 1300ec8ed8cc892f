import type { Role } from '@hair/core/accounts';
import type { Target } from '@hair/core/community';
import { sql, type RawBuilder } from 'kysely';
import { notFound } from '../../http';

export interface Viewer {
  /** Her id, or a prepared statement's placeholder for it. */
  id: string | RawBuilder<unknown>;
  role: Role;
}

/** A member whom the post's author has blocked cannot reach her reply to delete it, so it does not stay up. */
const IS_WELCOME = sql`not exists (
  select from blocks where blocker_id = posts.author_id and blocked_id = replies.author_id)`;

export const isPublished = (table: Target['kind']) =>
  sql<boolean>`${sql.raw(table)}.status in ('visible', 'reported')
    ${table === 'replies' ? sql`and ${IS_WELCOME}` : sql``}`;

/**
 * The one visibility rule, as a condition on a row of `posts` or `replies`. A reply is only ever read
 * together with its post, which must pass the rule too.
 */
export function maySee({ id, role }: Viewer, table: Target['kind']) {
  const row = sql.raw(table);
  if (role === 'moderator') return sql<boolean>`not ${row}.deleted`;

  // Or else someone could reply to her post and then block her, to keep her from reading it.
  const unlessOnHerPost = table === 'replies' ? sql`and posts.author_id is distinct from ${id}` : sql``;
  const estranged = sql`array(
    select blocked_id from blocks where blocker_id = ${id}
    union all
    select blocker_id from blocks where blocked_id = ${id} ${unlessOnHerPost})`;
  return sql<boolean>`(
    ${row}.author_id is not distinct from ${id}
    or ${isPublished(table)} and (${row}.author_id = any(${estranged})) is not true)`;
}

/** The same answer whether it never existed, was deleted, or is being kept from her. */
export const notShown = (kind: Target['kind']) =>
  notFound(`This ${kind === 'posts' ? 'post' : 'reply'} isn’t available anymore.`);
