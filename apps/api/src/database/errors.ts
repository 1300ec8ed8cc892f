import { errorCode } from '../errorCode';

// Classes 08 (connection), 53 (resources) and 57 (timeout, shutdown), then serialization failure,
// deadlock, lock timeout, idle transaction timeout, and a primary that has become read-only.
const PASSING_STATE = /^((08|53|57)...|40001|40P01|55P03|25P03|25006)$/;
const NETWORK_CODE =
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The driver gives these no code of their own.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|connect ENOENT)|is not queryable$/;

/** Whether the database is overloaded, slow or away, so that the same work may succeed later. */
export const isUnavailable = (error: unknown): boolean =>
  PASSING_STATE.test(errorCode(error)) ||
  NETWORK_CODE.test(errorCode(error)) ||
  (error instanceof Error && DRIVER_MESSAGE.test(error.message));

export const isUniqueViolation = (error: unknown): boolean => errorCode(error) === '23505';

export const isForeignKeyViolation = (error: unknown): boolean => errorCode(error) === '23503';

/** A value that its column cannot hold, such as NUL in text or a number out of range. */
export const isBadValue = (error: unknown): boolean => /^22...$/.test(errorCode(error));
