import type { Case, Page, Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Caller } from '../auth/authenticate';
import {
  readPage,
  signImages,
  toWriting,
  writingColumns,
  type StoredImage,
  type WritingRow,
} from '../community';
import { WORDING } from './reports';

const LISTS = {
  queue: { statuses: sql`('reported', 'held')`, order: sql`status = 'held' desc, flagged_at` },
  hidden: { statuses: sql`('hidden')`, order: sql`flagged_at desc` },
};

type CaseRow = WritingRow & Omit<Case, 'author' | 'mine' | 'images'> & { images: StoredImage[] };

const caseColumns = (kind: Target['kind']) =>
  sql.raw(`
    '${kind}' as kind, ${writingColumns(kind)}, posts.id as post_id, posts.title,
    ${kind}.blocked_word, ${kind}.cleared, ${kind}.flagged_at, ${WORDING[kind]} as wording`);

export async function readCases(
  context: Context,
  caller: Caller,
  list: keyof typeof LISTS,
  cursor?: number,
): Promise<Page<Case>> {
  const { statuses, order } = LISTS[list];
  const query = sql<CaseRow>`
    select cases.*,
      exists (select from suspensions where user_id = "authorId") as author_suspended,
      (select coalesce(json_agg(json_build_object('reason', reason, 'note', note) order by id), '[]')
        from reports
        where kind = cases.kind and target_id = cases.id and outcome is distinct from 'unfounded') as reports,
      array(
        select quoted from reports
        where kind = cases.kind and target_id = cases.id and quoted not in ('', cases.wording)
        group by quoted order by min(id)) as reported_as
    from (
      select ${caseColumns('posts')}, images from posts where status in ${statuses}
      union all
      select ${caseColumns('replies')}, '[]' from replies join posts on posts.id = post_id
      where replies.status in ${statuses}
    ) cases
    order by ${order}, id`;

  const { items, next } = await readPage(context.db, query, cursor);
  const toCase = (row: CaseRow): Case => ({
    ...row,
    ...toWriting(context, caller, row),
    status: row.status,
    images: signImages(context, caller, row),
  });
  return { items: items.map(toCase), next };
}
