import type { Db } from '../../database';
import { explainMissingSignIn } from '../auth/authenticate';

/** Puts her pushes, uploads, purchases and erasure in one order. Resolves to nothing if she has gone. */
export const lockUser = (tx: Db, userId: string) =>
  tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();

/** The same for a request of her own, which gets the fitting 401 if her account has gone since it began. */
export async function lockCaller(tx: Db, userId: string): Promise<void> {
  if (!(await lockUser(tx, userId))) throw await explainMissingSignIn(tx, userId);
}
