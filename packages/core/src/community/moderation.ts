import * as z from 'zod';
import { okSchema, route } from '../api';
import { restrictionSchema } from './routes';
import {
  communityIdSchema,
  pageOf,
  pageQuerySchema,
  postImageSchema,
  REPORT_REASONS,
  targetSchema,
  writingSchema,
} from './schema';

/** Reports from this many members hold a post or reply until it is reviewed. */
export const REPORTS_TO_HOLD = 3;

/** Only the queue tells `reported` from `visible`. */
const reviewStatusSchema = z.enum([...writingSchema.shape.status.options, 'reported']);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

const DECISIONS = ['hide', 'dismiss', 'restore'] as const;
export type Decision = (typeof DECISIONS)[number];

export const DECISIONS_FOR: Record<ReviewStatus, readonly Decision[]> = {
  visible: ['hide'],
  reported: ['hide', 'dismiss'],
  held: ['hide', 'dismiss', 'restore'],
  hidden: ['restore'],
};

const caseSchema = writingSchema.extend({
  kind: targetSchema.shape.kind,
  status: reviewStatusSchema,
  postId: z.string(),
  /** For a reply, that of the post which it answers. */
  title: z.string(),
  images: z.array(postImageSchema),
  /** Those that are open or, once it is hidden, those that were upheld. Reporters are not named. */
  reports: z.array(z.object({ reason: z.enum(REPORT_REASONS), note: z.string() })),
  /** What it said when it was reported, where an edit has changed that since. */
  reportedAs: z.array(z.string()),
  /** In its text or its author's name. */
  blockedWord: z.string().nullable(),
  /** A moderator has cleared this very text before. */
  cleared: z.boolean(),
  authorSuspended: z.boolean(),
});
/** A post or reply as a moderator reviews it. */
export type Case = z.infer<typeof caseSchema>;

const logEntrySchema = z.object({
  id: z.string(),
  action: z.enum([...DECISIONS, 'suspend', 'lift']),
  /** Display names, or null for a deleted member. */
  moderator: z.string().nullable(),
  member: z.string().nullable(),
  kind: targetSchema.shape.kind.nullable(),
  /** Null once the post is deleted. */
  post: z.object({ id: z.string(), title: z.string() }).nullable(),
  createdAt: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const access = 'moderator';

export const moderationRoutes = {
  queue: route({
    method: 'GET',
    path: '/moderation/queue',
    access,
    summary: 'A page of what awaits review: whatever is held first, then the longest waiting',
    query: pageQuerySchema,
    response: pageOf(caseSchema),
  }),
  hidden: route({
    method: 'GET',
    path: '/moderation/hidden',
    access,
    summary: 'A page of what moderators have hidden, latest first',
    query: pageQuerySchema,
    response: pageOf(caseSchema),
  }),
  decide: route({
    method: 'POST',
    path: '/moderation/:kind/:id/decision',
    access,
    summary: 'Hide a post or reply, dismiss its reports, or restore it',
    params: targetSchema,
    body: z.object({
      decision: z.enum(DECISIONS),
      /** As she saw it, so that she cannot clear an edit which she has not read. */
      editedAt: z.number().nullable().default(null),
    }),
    response: okSchema,
  }),
  suspend: route({
    method: 'POST',
    path: '/moderation/:kind/:id/suspend-author',
    access,
    summary: 'Suspend the author of a post or reply from writing',
    params: targetSchema,
    response: okSchema,
  }),
  suspensions: route({
    method: 'GET',
    path: '/moderation/suspensions',
    access,
    summary: 'A page of the members who are suspended',
    query: pageQuerySchema,
    response: pageOf(restrictionSchema),
  }),
  lift: route({
    method: 'DELETE',
    path: '/moderation/suspensions/:id',
    access,
    summary: 'Lift a suspension',
    params: z.object({ id: communityIdSchema }),
    response: okSchema,
  }),
  log: route({
    method: 'GET',
    path: '/moderation/log',
    access,
    summary: 'A page of what moderators have done, latest first',
    query: pageQuerySchema,
    response: pageOf(logEntrySchema),
  }),
};
