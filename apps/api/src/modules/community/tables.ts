import type { LogEntry, ReportReason, ReviewStatus, Target, Topic } from '@hair/core/community';
import type { CurlPattern } from '@hair/core/profile';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface StoredImage {
  id: string;
  width: number;
  height: number;
}

/** The columns that posts and replies share. */
export interface WritingColumns {
  id: string;
  /** Null, like the curl pattern, once she has deleted this or her account. */
  authorId: string | null;
  curlPattern: CurlPattern | null;
  body: string;
  createdAt: Date;
  editedAt: Date | null;
  /** An empty row stays, so that a late retry cannot bring it back. */
  deleted: Generated<boolean>;
  /** By a moderator. */
  hidden: Generated<boolean>;
  /** It has an open report. */
  reported: Generated<boolean>;
  heldByReports: Generated<boolean>;
  blockedWord: string | null;
  /** A moderator has cleared it, and it has not been edited since. */
  cleared: Generated<boolean>;
  /** When it joined the queue, or was hidden. */
  flaggedAt: Date | null;
  /** Derived by PostgreSQL from the facts above. */
  status: GeneratedAlways<ReviewStatus | 'deleted'>;
}

/** Tables and columns are camelCase here and snake_case in SQL. */
export interface CommunityTables {
  posts: WritingColumns & {
    /** The order of the feed, and its cursor. */
    seq: GeneratedAlways<number>;
    topic: Topic;
    title: string;
    images: ColumnType<StoredImage[], string, string>;
    replyCount: Generated<number>;
    answered: Generated<boolean>;
    /** What a search looks in. */
    words: string;
  };
  replies: WritingColumns & {
    postId: string;
    position: GeneratedAlways<number>;
    /** A thread's cursor. Drawn anew at each change, under the post's lock, so none commits out of order. */
    revision: Generated<number>;
    helpful: Generated<boolean>;
    /** By the post's author. */
    unread: boolean;
  };
  ruleAcceptances: { userId: string; createdAt: Date };
  blocks: {
    id: Generated<string>;
    blockerId: string;
    blockedId: string;
    /** As it was then. Her present name would let one member follow the other through a change of name. */
    displayName: string;
    createdAt: Date;
  };
  reports: {
    id: GeneratedAlways<number>;
    postId: string;
    kind: Target['kind'];
    targetId: string;
    reporterId: string;
    reason: ReportReason;
    note: string;
    /** What it said then, so that an edit cannot keep that from a moderator. Emptied if it proves unfounded. */
    quoted: string;
    /** Null while it is open. */
    outcome: 'upheld' | 'unfounded' | null;
    createdAt: Date;
  };
  suspensions: { id: Generated<string>; userId: string; createdAt: Date };
  moderationLog: {
    id: GeneratedAlways<number>;
    action: LogEntry['action'];
    moderatorId: string | null;
    memberId: string | null;
    postId: string | null;
    kind: Target['kind'] | null;
    targetId: string | null;
    createdAt: Date;
  };
}
