import type { Problem } from '@hair/core/api';

/** Throw one from anywhere below a handler to answer with a `Problem`. Write the message for her. */
export class Refusal extends Error {
  readonly problem: Problem;
  /** In seconds. */
  readonly retryAfter?: number;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    { field, retryAfter }: { field?: string; retryAfter?: number } = {},
  ) {
    super(message);
    this.problem = { code, message, field };
    this.retryAfter = retryAfter;
  }
}

export const notFound = (message = 'We couldn’t find that.') => new Refusal(404, 'not_found', message);

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);
