import type { FeedFilter, ListedPost, Page } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Caller } from '../auth/authenticate';
import { LISTED_POST, PAGE_SIZE, toListedPost, type PostRow } from './rows';
import { maySee, type Viewer } from './visibility';
import { searchQuery } from './words';

const NEWEST = 2 ** 31 - 1;
/** One more than a page tells whether another follows. */
const LIMIT = sql.lit(PAGE_SIZE + 1);
/** How many of the latest posts a search reads before it turns to the index. */
const RECENT = 2000;

/** What a page depends on, as values or as a prepared statement's placeholders. */
interface Terms {
  viewerId: Viewer['id'];
  cursor: unknown;
  topic: unknown;
  curlPattern: unknown;
}

const conditions = ({ viewerId, cursor, topic, curlPattern }: Terms) => ({
  // A moderator browses as any member does. What is out of sight reaches her through the queue.
  shown: maySee({ id: viewerId, role: 'member' }, 'posts'),
  // An erased post that nobody answered has nothing left to read.
  wanted: sql`seq < ${cursor} and (title <> '' or reply_count > 0)
    ${topic ? sql`and topic = ${topic}` : sql``}
    ${curlPattern ? sql`and curl_pattern = ${curlPattern}` : sql``}`,
});

/**
 * The index finds a rare word at once, but must sort every post that has a common one. Reading from the
 * newest post is the reverse. The planner can only guess which a search is, so this tries them in turn.
 */
async function search({ db }: Context, terms: Terms, typed: string): Promise<PostRow[]> {
  const { shown, wanted } = conditions(terms);
  const matches = sql`words @@ to_tsquery('english', ${searchQuery(typed)}) and ${shown}`;
  const recent = await sql<PostRow>`
    select ${LISTED_POST}
    from (select * from posts where ${wanted} order by seq desc limit ${RECENT}) posts
    where ${matches} order by seq desc limit ${LIMIT}`.execute(db);
  if (recent.rows.length > PAGE_SIZE) return recent.rows;

  const all = await sql<PostRow>`
    with found as materialized (select seq from posts where ${wanted} and ${matches})
    select ${LISTED_POST} from posts
    where seq = any(array(select seq from found order by seq desc limit ${LIMIT}))
    order by seq desc`.execute(db);
  return all.rows;
}

/** The page comes as one JSON value, which the driver reads faster than it does rows of fields. */
function compilePage(db: Db, given: string[]): string {
  const slot = (term: keyof Terms) => sql.raw(`$${given.indexOf(term) + 1}`);
  const { shown, wanted } = conditions({
    viewerId: slot('viewerId'),
    cursor: slot('cursor'),
    topic: given.includes('topic') && slot('topic'),
    curlPattern: given.includes('curlPattern') && slot('curlPattern'),
  });
  return sql`
    select json_agg(page) as rows
    from (select ${LISTED_POST} from posts where ${wanted} and ${shown} order by seq desc limit ${LIMIT}) page
  `.compile(db).sql;
}

const statements = new Map<string, string>();

/** The busiest query here, so each combination of filters is compiled once, and planned once a connection. */
async function browse({ db, pool }: Context, terms: Terms): Promise<PostRow[]> {
  const given = (Object.keys(terms) as (keyof Terms)[]).filter((term) => terms[term] !== undefined);
  const name = `feed ${given.join()}`;
  const text = statements.get(name) ?? compilePage(db, given);
  statements.set(name, text);
  const values = given.map((term) => terms[term]);
  const {
    rows: [page],
  } = await pool.query<{ rows: PostRow[] | null }>({ name, text, values });
  return page?.rows ?? [];
}

export async function readFeed(
  context: Context,
  caller: Caller,
  { topic, curlPattern, search: typed, cursor = NEWEST }: FeedFilter & { cursor?: number },
): Promise<Page<ListedPost>> {
  const terms = { viewerId: caller.member.id, cursor, topic, curlPattern };
  const rows = await (typed ? search(context, terms, typed) : browse(context, terms));
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map((row) => toListedPost(context, caller, row)),
    next: rows.length > PAGE_SIZE ? (page.at(-1)?.seq ?? null) : null,
  };
}
