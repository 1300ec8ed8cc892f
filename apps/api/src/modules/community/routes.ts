import { communityRoutes } from '@hair/core/community';
import type { Context } from '../../context';
import { handle, handleUpload, OK, type Endpoint } from '../../http';
import { PHOTO_UPLOAD } from '../media';
import { markHelpful, removeWriting, savePost, saveReply, uploadImage } from './authoring';
import { blockAuthor, readBlocks, unblock } from './blocks';
import { readFeed } from './feed';
import { countNewReplies, markRead, readMyPosts } from './myPosts';
import { acceptRules, readStanding } from './standing';
import { readThread } from './thread';

export const routes = (context: Context): Endpoint[] => [
  handle(communityRoutes.standing, async ({ member }) => ({
    ...(await readStanding(context.db, member.id)),
    newReplies: await countNewReplies(context.db, member.id),
    contactEmail: context.settings.contactEmail,
  })),

  handle(communityRoutes.acceptRules, async ({ member }) => {
    await acceptRules(context, member.id);
    return OK;
  }),

  handle(communityRoutes.feed, (call) => readFeed(context, call, call.query)),

  handle(communityRoutes.myPosts, (call) => readMyPosts(context, call, call.query.cursor)),

  handle(communityRoutes.thread, (call) => readThread(context, call, call.params.id, call.query.cursor)),

  handleUpload(
    communityRoutes.uploadImage,
    async ({ member, params, body }) => {
      await uploadImage(context, member, params, body);
      return OK;
    },
    PHOTO_UPLOAD,
  ),

  handle(communityRoutes.savePost, async ({ member, params, body }) => {
    await savePost(context, member, params.id, body);
    return OK;
  }),

  handle(communityRoutes.markRead, async (call) => {
    await markRead(context, call, call.params.id, call.body.cursor);
    return OK;
  }),

  handle(communityRoutes.saveReply, async ({ member, params, body }) => {
    await saveReply(context, member, params.id, body);
    return OK;
  }),

  handle(communityRoutes.markHelpful, async ({ member, params, body }) => {
    await markHelpful(context, member, params.id, body.helpful);
    return OK;
  }),

  handle(communityRoutes.remove, async ({ member, params }) => {
    await removeWriting(context, member, params);
    return OK;
  }),

  handle(communityRoutes.block, async ({ member, params }) => {
    await blockAuthor(context, member, params);
    return OK;
  }),

  handle(communityRoutes.blocks, ({ member, query }) => readBlocks(context.db, member.id, query.cursor)),

  handle(communityRoutes.unblock, async ({ member, params }) => {
    await unblock(context, member.id, params.id);
    return OK;
  }),
];
