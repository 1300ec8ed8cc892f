import type { Problem } from '@hair/core/api';

/** The API understood the request and refused it. The message is written for her. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(problem.message);
  }
}

/** No answer came from the API: no signal, a timeout, or another page in its place. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('We couldn’t connect. Check your signal and try again.', { cause });
  }
}

/** The device would not store a write, usually because it is full. Nothing was changed. */
export class StorageError extends Error {
  constructor(cause?: unknown) {
    super('This couldn’t be saved on your device. Free up some space and try again.', { cause });
  }
}
