import type { Problem } from '@hair/core/api';

/** An error whose message is written for her, so a screen may show it as it is. */
export class ReadableError extends Error {}

/** The API understood the request and refused it. */
export class RefusedError extends ReadableError {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    /** How long the API asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(problem.message);
  }
}

/** No answer came from the API: no signal, a timeout, or another page in its place. */
export class UnreachableError extends ReadableError {
  constructor(cause?: unknown) {
    super('We couldn’t connect. Check your signal and try again.', { cause });
  }
}

/** The device would not store a write, usually because it is full. Nothing was changed. */
export class StorageError extends ReadableError {
  constructor(cause?: unknown) {
    super('This couldn’t be saved on your device. Free up some space and try again.', { cause });
  }
}

export const isRefusal = (error: unknown, code: string): error is RefusedError =>
  error instanceof RefusedError && error.problem.code === code;
