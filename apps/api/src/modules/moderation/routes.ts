import { communityRoutes, moderationRoutes } from '@hair/core/community';
import type { Context } from '../../context';
import { handle, OK, type Endpoint } from '../../http';
import { readCases } from './cases';
import { decide } from './decisions';
import { readLog } from './log';
import { fileReport } from './reports';
import { liftSuspension, readSuspensions, suspendAuthor } from './suspensions';

export const routes = (context: Context): Endpoint[] => [
  handle(communityRoutes.report, async ({ member, params, body }) => {
    await fileReport(context, member, params, body);
    return OK;
  }),

  handle(moderationRoutes.queue, (call) => readCases(context, call, 'queue', call.query.cursor)),

  handle(moderationRoutes.hidden, (call) => readCases(context, call, 'hidden', call.query.cursor)),

  handle(moderationRoutes.decide, async ({ member, params, body }) => {
    await decide(context, member, params, body);
    return OK;
  }),

  handle(moderationRoutes.suspend, async ({ member, params }) => {
    await suspendAuthor(context, member, params);
    return OK;
  }),

  handle(moderationRoutes.suspensions, ({ query }) => readSuspensions(context.db, query.cursor)),

  handle(moderationRoutes.lift, async ({ member, params }) => {
    await liftSuspension(context, member, params.id);
    return OK;
  }),

  handle(moderationRoutes.log, ({ query }) => readLog(context.db, query.cursor)),
];
