import * as z from 'zod';
import { okSchema, route } from '../api';
import { CURL_PATTERNS } from '../profile';
import { text } from '../text';
import {
  communityIdSchema,
  cursorSchema,
  listedPostSchema,
  MAX_POST_IMAGES,
  MAX_SEARCH_LENGTH,
  pageOf,
  pageQuerySchema,
  postTextSchema,
  replyTextSchema,
  reportSchema,
  targetSchema,
  threadUpdateSchema,
  TOPICS,
} from './schema';

const access = 'member';
const params = z.object({ id: communityIdSchema });
const curlPattern = z.enum(CURL_PATTERNS);

const feedFilterSchema = z
  .object({ topic: z.enum(TOPICS), curlPattern, search: text(MAX_SEARCH_LENGTH) })
  .partial();
export type FeedFilter = z.infer<typeof feedFilterSchema>;

/** A block or a suspension. The id is its own, and not the member's. */
export const restrictionSchema = z.object({ id: z.string(), displayName: z.string(), createdAt: z.number() });
export type Restriction = z.infer<typeof restrictionSchema>;

export const communityRoutes = {
  standing: route({
    method: 'GET',
    path: '/community/standing',
    access,
    summary: 'Whether she may write, how many new replies she has, and the contact address',
    response: z.object({
      rulesAccepted: z.boolean(),
      suspended: z.boolean(),
      newReplies: z.number(),
      contactEmail: z.string(),
    }),
  }),
  acceptRules: route({
    method: 'POST',
    path: '/community/rules/accept',
    access,
    summary: 'Accept the community rules',
    response: okSchema,
  }),
  feed: route({
    method: 'GET',
    path: '/community/posts',
    access,
    summary: 'A page of posts, newest first, each with the start of its body',
    query: feedFilterSchema.extend(pageQuerySchema.shape),
    response: pageOf(listedPostSchema),
  }),
  myPosts: route({
    method: 'GET',
    path: '/community/my-posts',
    access,
    summary: 'A page of her own posts, those with new replies first',
    query: pageQuerySchema,
    response: pageOf(listedPostSchema.extend({ newReplies: z.number() })),
  }),
  thread: route({
    method: 'GET',
    path: '/community/posts/:id',
    access,
    summary: 'A post, and the replies that have changed since the cursor',
    params,
    query: pageQuerySchema,
    response: threadUpdateSchema,
  }),
  uploadImage: route({
    method: 'PUT',
    path: '/community/posts/:id/images/:imageId',
    access,
    summary: 'Store a JPEG for a post that she is about to save. Repeating it changes nothing',
    params: params.extend({ imageId: communityIdSchema }),
    response: okSchema,
  }),
  savePost: route({
    method: 'PUT',
    path: '/community/posts/:id',
    access,
    summary: 'Publish a post under a new id, or edit one of hers. Repeating it changes nothing',
    params,
    body: postTextSchema.extend({
      curlPattern,
      imageIds: z
        .array(communityIdSchema)
        .max(MAX_POST_IMAGES, `A post can have up to ${MAX_POST_IMAGES} photos.`)
        .default([]),
    }),
    response: okSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/community/posts/:id/read',
    access,
    summary: 'Note that she has seen the replies to her post, up to a cursor',
    params,
    body: z.object({ cursor: cursorSchema }),
    response: okSchema,
  }),
  saveReply: route({
    method: 'PUT',
    path: '/community/replies/:id',
    access,
    summary: 'Send a reply under a new id, or edit one of hers. Repeating it changes nothing',
    params,
    body: replyTextSchema.extend({ postId: communityIdSchema, curlPattern }),
    response: okSchema,
  }),
  markHelpful: route({
    method: 'PUT',
    path: '/community/replies/:id/helpful',
    access,
    summary: 'Mark a reply to her post as helpful, or take that back',
    params,
    body: z.object({ helpful: z.boolean() }),
    response: okSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/community/:kind/:id',
    access,
    summary: 'Delete a reply of hers, or a post of hers with its images and replies',
    params: targetSchema,
    response: okSchema,
  }),
  report: route({
    method: 'POST',
    path: '/community/:kind/:id/report',
    access,
    summary: 'Report a post or reply to the moderators. One member counts once',
    params: targetSchema,
    body: reportSchema,
    response: okSchema,
  }),
  block: route({
    method: 'POST',
    path: '/community/:kind/:id/block-author',
    access,
    summary: 'Block the author of a post or reply',
    params: targetSchema,
    response: okSchema,
  }),
  blocks: route({
    method: 'GET',
    path: '/community/blocks',
    access,
    summary: 'A page of the members whom she has blocked',
    query: pageQuerySchema,
    response: pageOf(restrictionSchema),
  }),
  unblock: route({
    method: 'DELETE',
    path: '/community/blocks/:id',
    access,
    summary: 'End a block of hers',
    params,
    response: okSchema,
  }),
};
