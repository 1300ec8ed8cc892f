import type { Member } from '@hair/core/accounts';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { Refusal } from '../../http';

export const readStanding = (db: Db, userId: string) =>
  db
    .selectNoFrom((eb) => [
      eb
        .exists(eb.selectFrom('ruleAcceptances').select('userId').where('userId', '=', userId))
        .as('rulesAccepted'),
      eb.exists(eb.selectFrom('suspensions').select('userId').where('userId', '=', userId)).as('suspended'),
    ])
    .$castTo<{ rulesAccepted: boolean; suspended: boolean }>()
    .executeTakeFirstOrThrow();

export async function acceptRules({ db, clock }: Context, userId: string): Promise<void> {
  await db
    .insertInto('ruleAcceptances')
    .values({ userId, createdAt: new Date(clock.now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function requireConfirmedEmail({ emailConfirmed }: Member): void {
  if (!emailConfirmed) throw new Refusal(403, 'email_unconfirmed', 'Confirm your email first.');
}

export async function requireWriter({ db, settings }: Context, member: Member): Promise<void> {
  requireConfirmedEmail(member);
  const { rulesAccepted, suspended } = await readStanding(db, member.id);
  if (suspended) {
    const message = `A moderator has suspended you from writing. To ask about it, email ${settings.contactEmail}.`;
    throw new Refusal(403, 'suspended', message);
  }
  if (!rulesAccepted) throw new Refusal(403, 'rules_unaccepted', 'Accept the community rules first.');
}
