import { accountRoutes } from '@hair/core/accounts';
import type { Context } from '../../context';
import { handle, networkOf, OK, Refusal, type Endpoint } from '../../http';
import { checkCode, requestCode, spendCode } from '../auth/codes';
import { checkPassword, whilePasswordHolds } from '../auth/passwordCheck';
import { hashPassword, refuseCommonPassword } from '../auth/passwords';
import { deleteAccount } from './deletion';
import { updateAccount } from './members';

const wrongPassword = (field: string) =>
  new Refusal(400, 'wrong_password', 'That isn’t your current password. Check it and try again.', { field });

export const routes = (context: Context): Endpoint[] => [
  handle(accountRoutes.get, ({ member }) => member),

  handle(accountRoutes.rename, ({ member, body }) =>
    context.transaction((tx) => updateAccount(tx, member.id, body)),
  ),

  handle(accountRoutes.changePassword, async ({ member, signInId, body, request }) => {
    const user = await checkPassword(context, member.email, body.currentPassword, networkOf(request));
    if (!user) throw wrongPassword('currentPassword');
    await refuseCommonPassword(body.password, member.email);
    const passwordHash = await hashPassword(body.password);

    await whilePasswordHolds(context, user, async (tx) => {
      await updateAccount(tx, member.id, { passwordHash });
      await tx.deleteFrom('signIns').where('userId', '=', member.id).where('id', '<>', signInId).execute();
      // Whoever knew the old password may have begun a change of email.
      await tx.deleteFrom('mailedCodes').where('userId', '=', member.id).execute();
    });
    return OK;
  }),

  handle(accountRoutes.sendConfirmation, async ({ member: { email }, request }) => {
    await requestCode(context, { purpose: 'confirm', email, network: networkOf(request) }, email);
    return OK;
  }),

  handle(accountRoutes.changeEmail, async ({ member: { email }, body, request }) => {
    const network = networkOf(request);
    if (body.email === email) {
      throw new Refusal(400, 'same_email', 'That’s already your email.', { field: 'email' });
    }
    if (!(await checkPassword(context, email, body.password, network))) throw wrongPassword('password');
    await requestCode(context, { purpose: 'confirm', email, network }, body.email);
    return OK;
  }),

  handle(accountRoutes.confirmEmail, async ({ member: { id, email }, body, request }) => {
    const code = await checkCode(
      context,
      { purpose: 'confirm', email, network: networkOf(request) },
      body.code,
    );
    return context.transaction(async (tx) => {
      await spendCode(tx, code);
      return updateAccount(tx, id, { email: code.email, emailConfirmed: true });
    });
  }),

  handle(accountRoutes.delete, async ({ member, body, request }) => {
    const user = await checkPassword(context, member.email, body.password, networkOf(request));
    if (!user) throw wrongPassword('password');
    await deleteAccount(context, { userId: member.id, erasePosts: body.erasePosts });
    return OK;
  }),
];
