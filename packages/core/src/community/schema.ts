import * as z from 'zod';
import { photoLinksSchema } from '../photos';
import { CURL_PATTERNS } from '../profile';
import { requiredText, text } from '../text';

export const TOPICS = ['question', 'wash_day_win', 'product_letdown', 'length_check'] as const;
export type Topic = (typeof TOPICS)[number];

export const REPORT_REASONS = ['unkind', 'hate', 'spam', 'explicit', 'harmful', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_POST_IMAGES = 4;
export const MAX_SEARCH_LENGTH = 200;

/** The device chooses the id of a post or reply, so sending one twice stores it once. */
export const communityIdSchema = z.uuid().toLowerCase();

/** Names a post or a reply. Members are named only through what they wrote. */
export const targetSchema = z.object({ kind: z.enum(['posts', 'replies']), id: communityIdSchema });
export type Target = z.infer<typeof targetSchema>;

export const postTextSchema = z.object({
  topic: z.enum(TOPICS, 'Pick a topic.'),
  title: requiredText(120, 'Give your post a title.').overwrite((title) => title.replace(/\s+/g, ' ')),
  body: requiredText(5000, 'Write something to go with your title.'),
});
export type PostText = z.infer<typeof postTextSchema>;

export const replyTextSchema = z.object({ body: requiredText(5000, 'Write your reply first.') });

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Pick the reason that fits best.'),
  note: text(500).default(''),
});

/** All that one member learns of another. Null is a deleted member. */
const authorSchema = z.object({ displayName: z.string(), curlPattern: z.enum(CURL_PATTERNS) }).nullable();

/** What posts and replies have in common. Times are milliseconds since 1970. */
export const writingSchema = z.object({
  id: z.string(),
  author: authorSchema,
  mine: z.boolean(),
  /** Empty once a deleted member has had it erased. */
  body: z.string(),
  /** `held` is out of sight until reviewed, and `hidden` is a moderator's decision. */
  status: z.enum(['visible', 'held', 'hidden']),
  createdAt: z.number(),
  editedAt: z.number().nullable(),
});
export type Writing = z.infer<typeof writingSchema>;

export const postImageSchema = photoLinksSchema.extend({
  id: z.string(),
  width: z.number(),
  height: z.number(),
});
export type PostImage = z.infer<typeof postImageSchema>;

export const postSchema = writingSchema.extend({
  topic: z.enum(TOPICS),
  title: z.string(),
  images: z.array(postImageSchema),
  replyCount: z.number(),
  /** One of its replies is marked helpful. */
  answered: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** In a list, a post has only the start of its body, and only the thumbnails of its images. */
export const listedPostSchema = postSchema.extend({ images: z.array(postImageSchema.omit({ full: true })) });
export type ListedPost = z.infer<typeof listedPostSchema>;

const replySchema = writingSchema.extend({
  /** Rises from each reply to the next, and never changes. */
  position: z.number(),
  helpful: z.boolean(),
});
export type Reply = z.infer<typeof replySchema>;

/** A post as it is now, and how its replies have changed since a cursor. */
export const threadUpdateSchema = z.object({
  post: postSchema,
  replies: z.array(replySchema),
  /** The positions of replies that she may not see, or no longer. */
  gone: z.array(z.number()),
  cursor: z.number(),
  /** Further changes follow this cursor. */
  more: z.boolean(),
});
export type ThreadUpdate = z.infer<typeof threadUpdateSchema>;

export const cursorSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page, if there is one. */
  next: number | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.number().nullable() });
