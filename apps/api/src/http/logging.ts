import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line a request. It names the route's pattern and never the URL, which may be a signed one. */
export class RequestLog extends LogController {
  override incomingRequest(): void {
    // The line is written once the outcome is known.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime), err: error ?? undefined };
    request.log.info({ req: request, ...outcome }, 'request');
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'reply was already sent');
  }
}

/** The WebSocket plugin logs a URL under this name. */
export const redact = ['path'];

export const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  // PostgreSQL attaches the values of a refused row to its errors, so only these fields are kept.
  err: ({ name, code, message, stack = '' }: FastifyError) => ({ type: name, code, message, stack }),
};
