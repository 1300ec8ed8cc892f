import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { isBadValue, isForeignKeyViolation, isUnavailable } from '../database';
import { errorCode } from '../errorCode';
import { notFound, Refusal } from './refusal';

const UNREADABLE = 'We couldn’t make sense of that. Check it and try again.';

/** Fastify's validator. Where a schema has no message of its own, she is spared the library's. */
export const validateWith =
  ({ schema, httpPart }: { schema: z.ZodType; httpPart?: string }) =>
  (input: unknown) => {
    const { data, error } = z.safeParse(schema, input, { error: () => UNREADABLE });
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    const field = httpPart === 'body' && issue.path.length > 0 ? issue.path.join('.') : undefined;
    return { error: new Refusal(400, 'invalid', issue.message, { field }) };
  };

function explain(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return new Refusal(413, 'too_large', 'That’s too large to send.');
  if (statusCode === 415) return new Refusal(415, 'unsupported_type', 'We can’t read that kind of file.');
  if (statusCode < 500) return new Refusal(statusCode, 'invalid', UNREADABLE);
  if (isBadValue(error)) return new Refusal(400, 'invalid', UNREADABLE);
  if (isForeignKeyViolation(error)) {
    return new Refusal(409, 'conflict', 'Something this depends on was just removed. Refresh and try again.');
  }
  if (isUnavailable(error)) {
    const message = 'We’re having trouble on our end. Try again in a moment.';
    return new Refusal(503, 'unavailable', message, { retryAfter: 5 });
  }
  if (['ENOSPC', 'EDQUOT'].includes(errorCode(error))) {
    const message = 'We’re out of room for photos on our end. Try again later.';
    return new Refusal(503, 'storage_full', message, { retryAfter: 300 });
  }
  return new Refusal(500, 'internal', 'Something went wrong on our end. Try again in a moment.');
}

export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, problem, retryAfter } = explain(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfter) reply.header('retry-after', retryAfter);
  // A file's headers may have been set before its stream failed.
  reply.removeHeader('content-disposition').header('cache-control', 'no-store').type('application/json');
  reply.code(status).send(problem);
}
