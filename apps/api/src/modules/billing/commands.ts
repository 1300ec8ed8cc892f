import { Argument, InvalidArgumentError, type Command } from 'commander';
import type { Db } from '../../database';
import { DAY } from '../../durations';
import type { WithContext } from '../../module';
import { OperatorError } from '../../settings';
import { extendPremium } from './purchases';

const MAX_DAYS = 3650;

function parseLength(text: string): number | 'lifetime' {
  if (text === 'lifetime') return text;
  const days = Number(text);
  if (Number.isInteger(days) && days >= 1 && days <= MAX_DAYS) return days;
  throw new InvalidArgumentError(`Give a number of days from 1 to ${MAX_DAYS}, or "lifetime".`);
}

const emailArgument = () =>
  new Argument('<email>', 'the email of her account').argParser((email) => email.trim().toLowerCase());

const findUser = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'premiumUntil', 'lifetime'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the email ${email}.`));

export function commands(program: Command, withContext: WithContext): void {
  program
    .command('grant-premium')
    .description('give someone Premium without a purchase, on top of any time that she has left')
    .addArgument(emailArgument())
    .argument('<length>', 'a number of days, or "lifetime"', parseLength)
    .action((email: string, length: ReturnType<typeof parseLength>) =>
      withContext(async ({ db, clock }) => {
        const { id, displayName, premiumUntil, lifetime } = await findUser(db, email);
        const from = Math.max(clock.now(), premiumUntil?.getTime() ?? 0);
        const until = length === 'lifetime' || lifetime ? null : new Date(from + length * DAY);
        await extendPremium(db, id, until);
        console.log(
          `${displayName} (${email}) has Premium ${until ? `until ${until.toISOString()}` : 'for life'}.`,
        );
      }),
    );

  program
    .command('end-premium')
    .description('end someone’s Premium now, after a refund or a mistaken grant')
    .addArgument(emailArgument())
    .action((email: string) =>
      withContext(async ({ db, clock }) => {
        const { id, displayName } = await findUser(db, email);
        const ended = { lifetime: false, premiumUntil: new Date(clock.now()) };
        await db.updateTable('users').set(ended).where('id', '=', id).execute();
        console.log(`${displayName} (${email}) no longer has Premium.`);
      }),
    );
}
