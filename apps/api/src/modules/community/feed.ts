import type { FeedFilter, Page, Post } from '@hair/core/community';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Caller } from '../auth/authenticate';
import { LISTED_POST, PAGE_SIZE, toPost, type PostRow } from './rows';
import { maySee } from './visibility';
import { searchQuery } from './words';

const NEWEST = 2 ** 31 - 1;
/** One more than a page tells whether another follows. */
const LIMIT = sql.lit(PAGE_SIZE + 1);
/** How many of the latest posts a search reads before it turns to the index. */
const RECENT = 4000;

/**
 * The index finds a rare word at once, but must sort every post that has a common one. Reading from the
 * newest post is the reverse. The planner can only guess which a search is, so this tries them in turn.
 */
async function search(
  { db }: Context,
  filter: RawBuilder<unknown>,
  shown: RawBuilder<boolean>,
  typed: string,
) {
  const matches = sql`words @@ to_tsquery('english', ${searchQuery(typed)}) and ${shown}`;
  const recent = await sql<PostRow>`
    select ${LISTED_POST}
    from (select * from posts where ${filter} order by seq desc limit ${RECENT}) posts
    where ${matches} order by seq desc limit ${LIMIT}`.execute(db);
  if (recent.rows.length > PAGE_SIZE) return recent.rows;

  const all = await sql<PostRow>`
    with found as materialized (select seq from posts where ${filter} and ${matches})
    select ${LISTED_POST} from posts
    where seq = any(array(select seq from found order by seq desc limit ${LIMIT}))
    order by seq desc`.execute(db);
  return all.rows;
}

/** Prepared, so that each connection plans each combination of filters once. */
async function browse({ db, pool }: Context, name: string, condition: RawBuilder<unknown>) {
  const query = sql`select ${LISTED_POST} from posts where ${condition} order by seq desc limit ${LIMIT}`;
  const { sql: text, parameters } = query.compile(db);
  return (await pool.query<PostRow>({ name, text, values: [...parameters] })).rows;
}

export async function readFeed(
  context: Context,
  caller: Caller,
  { topic, curlPattern, search: typed, cursor = NEWEST }: FeedFilter & { cursor?: number },
): Promise<Page<Post>> {
  // A moderator browses as any member does. What is out of sight reaches her through the queue.
  const shown = maySee({ id: caller.member.id, role: 'member' }, 'posts');
  const filter = sql`seq < ${cursor}
    ${topic ? sql`and topic = ${topic}` : sql``}
    ${curlPattern ? sql`and curl_pattern = ${curlPattern}` : sql``}`;
  const name = `feed${topic ? '-topic' : ''}${curlPattern ? '-curl' : ''}`;

  const rows = await (typed
    ? search(context, filter, shown, typed)
    : browse(context, name, sql`${filter} and ${shown}`));
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map((row) => toPost(context, caller, row)),
    next: rows.length > PAGE_SIZE ? (page.at(-1)?.seq ?? null) : null,
  };
}
