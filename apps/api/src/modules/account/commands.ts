import { ROLES, type Role } from '@hair/core/accounts';
import { Argument, type Command } from 'commander';
import type { WithContext } from '../../module';
import { OperatorError } from '../../settings';
import { repeatDeletions } from './deletion';

export function commands(program: Command, withContext: WithContext): void {
  program
    .command('set-role')
    .description('make someone a member, moderator or editor, from her next request')
    .argument('<email>', 'the email of her account', (email) => email.trim().toLowerCase())
    .addArgument(new Argument('<role>').choices(ROLES))
    .action((email: string, role: Role) =>
      withContext(async ({ db }) => {
        const { displayName } = await db
          .updateTable('users')
          .set({ role })
          .where('email', '=', email)
          .returning('displayName')
          .executeTakeFirstOrThrow(() => new OperatorError(`No account has the email ${email}.`));
        console.log(`${displayName} (${email}) now has the role ${role}.`);
      }),
    );

  program
    .command('after-restore')
    .description('end all sign-ins, and delete again the accounts deleted since the backup')
    .action(() =>
      withContext(async (context) => {
        const { numDeletedRows } = await context.db.deleteFrom('signIns').executeTakeFirstOrThrow();
        // A code that was used after the backup must not work a second time.
        await context.db.deleteFrom('mailedCodes').execute();
        const deleted = await repeatDeletions(context);
        console.log(`Sign-ins ended: ${String(numDeletedRows)}. Accounts deleted again: ${deleted}.`);
      }),
    );
}
