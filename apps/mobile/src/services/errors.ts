import { ReadableError } from '@hair/client';

/** What to tell her about a failure. One that nobody foresaw is also logged. */
export function describeError(error: unknown): string {
  if (error instanceof ReadableError) return error.message;
  console.error(error);
  return 'Something went wrong on our side. Please try again.';
}
