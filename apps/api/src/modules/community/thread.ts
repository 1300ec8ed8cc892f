import type { Reply, ThreadUpdate } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Caller } from '../auth/authenticate';
import { toPost, toWriting, WHOLE_POST, writingColumns, type PostRow, type WritingRow } from './rows';
import { maySee, notShown } from './visibility';

const CHANGES_AT_ONCE = 200;

type ReplyRow = WritingRow & Pick<Reply, 'position' | 'helpful'> & { revision: number; shown: boolean };

/** What a link, a poll and a socket all read. */
export async function readThread(
  context: Context,
  caller: Caller,
  postId: string,
  cursor = 0,
): Promise<ThreadUpdate> {
  const { db } = context;
  const { member } = caller;
  const posts = await sql<PostRow>`
    select ${WHOLE_POST} from posts where id = ${postId} and ${maySee(member, 'posts')}`.execute(db);
  const [post] = posts.rows;
  if (!post) throw notShown('posts');

  const { rows } = await sql<ReplyRow>`
    select ${sql.raw(writingColumns('replies'))}, position, revision, helpful, ${maySee(member, 'replies')} as shown
    from replies join posts on posts.id = post_id
    where post_id = ${postId} and revision > ${cursor}
    order by revision limit ${CHANGES_AT_ONCE}`.execute(db);

  return {
    post: toPost(context, caller, post),
    replies: rows
      .filter(({ shown }) => shown)
      .map((row) => ({ ...toWriting(context, caller, row), position: row.position, helpful: row.helpful })),
    gone: rows.filter(({ shown }) => !shown).map(({ position }) => position),
    cursor: rows.at(-1)?.revision ?? cursor,
    more: rows.length === CHANGES_AT_ONCE,
  };
}
