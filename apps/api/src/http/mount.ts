import { problemSchema } from '@hair/core/api';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authenticate, type Caller } from '../modules/auth/authenticate';
import { FileReply, type Endpoint } from './handle';
import { forbidden } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Turns an endpoint into a Fastify route. `scope` is its own, because it may replace the body parsers. */
export function mount(scope: FastifyInstance, context: Context, endpoint: Endpoint): void {
  const { route, handler, bodyLimit, accepts } = endpoint;
  const { access } = route;

  async function checkAccess(request: FastifyRequest) {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.caller = await authenticate(context, token);
    if (access !== 'member' && access !== request.caller.member.role) {
      throw forbidden(`This is only for ${access}s.`);
    }
  }

  if (accepts) {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(accepts, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  }

  scope.route({
    method: route.method,
    url: route.path,
    bodyLimit,
    schema: {
      summary: route.summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ accessToken: [] }],
      ...(accepts && { consumes: accepts }),
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && !accepts && { body: route.body }),
      response: { 200: route.response, default: problemSchema },
    },
    // Before the body is read, so that a stranger cannot make the server buffer an upload.
    onRequest: access === 'public' ? [] : [checkAccess],
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      if (accepts && !body) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();

      // `handle` typed the handler by the same schemas that have just parsed these.
      const answer = await handler({ params, query, body, request, reply, ...caller } as never);
      if (!(answer instanceof FileReply)) return answer;
      return reply.headers(answer.headers).send(answer.content);
    },
  });
}
