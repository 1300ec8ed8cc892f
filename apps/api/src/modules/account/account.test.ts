import { accountRoutes, authRoutes } from '@hair/core/accounts';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestApi } from '../../../../../test/support/api';
import { runOperator } from '../../../../../test/support/operator';
import { MINUTE } from '../../durations';

const api = await startTestApi({ settings: { logLevel: 'silent' } });
afterAll(api.close);
const printed = vi.spyOn(console, 'log').mockReturnValue();

const ENDED = { status: 401, code: 'sign_in_ended' };
const DELETED = { status: 401, code: 'account_deleted' };

const signIn = ({ email, password }) => api.call(authRoutes.signIn, { body: { email, password } });
const refresh = ({ refreshToken }) => api.call(authRoutes.refresh, { body: { refreshToken } });
const confirm = (her, code) => her.call(accountRoutes.confirmEmail, { body: { code } });
const changeEmail = (her, email, password = her.password) =>
  her.call(accountRoutes.changeEmail, { body: { email, password } });
const leave = (her, body) => her.call(accountRoutes.delete, { body: { password: her.password, ...body } });

test('she renames herself', async () => {
  const her = await api.signUp();
  await her.call(accountRoutes.rename, { body: { displayName: ' Zu\0ri ', role: 'editor' } });
  expect(await her.call(accountRoutes.get)).toEqual({ ...her.member, displayName: 'Zuri' });
});

test('a new password ends her other sign-ins and any change of email', async () => {
  const her = await api.signUp();
  const tablet = await signIn(her);
  await changeEmail(her, 'unwanted@example.com');
  const code = await api.mailedCode('unwanted@example.com');
  const password = 'twists under a silk scarf';
  const change = (currentPassword) =>
    her.call(accountRoutes.changePassword, { body: { currentPassword, password } });

  await expect(change('not hers')).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
  await change(her.password);
  await expect(refresh(tablet)).rejects.toMatchObject(ENDED);
  await expect(confirm(her, code)).rejects.toMatchObject({ code: 'wrong_code' });
  expect((await refresh(her)).member).toEqual((await signIn({ ...her, password })).member);
});

test('the operator’s change of role applies to her next request', async () => {
  const her = await api.signUp();
  await runOperator(api, 'set-role', her.email.toUpperCase(), 'editor');
  expect((await api.as(her).call(accountRoutes.get)).role).toBe('editor');
  await expect(runOperator(api, 'set-role', 'nobody@example.com', 'editor')).rejects.toThrow('No account');
});

describe('her email', () => {
  test('is confirmed by her own code, once', async () => {
    const [her, other] = [await api.signUp({ confirmed: false }), await api.signUp({ confirmed: false })];
    await her.call(accountRoutes.sendConfirmation);
    const code = await api.mailedCode(her.email);
    await expect(confirm(other, code)).rejects.toMatchObject({ field: 'code' });
    expect((await confirm(her, code)).emailConfirmed).toBe(true);
    await expect(confirm(her, code)).rejects.toMatchObject({ field: 'code' });
  });

  test('changes once the new address is confirmed, and the old mailbox loses its reset code', async () => {
    const her = await api.signUp();
    const email = 'moved@example.com';
    await api.call(authRoutes.forgotPassword, { body: { email: her.email } });
    const code = await api.mailedCode(her.email);
    await expect(changeEmail(her, email, 'not hers')).rejects.toMatchObject({ field: 'password' });
    await changeEmail(her, email);
    expect((await her.call(accountRoutes.get)).email).toBe(her.email);

    await confirm(her, await api.mailedCode(email));
    expect((await signIn({ ...her, email })).member.id).toBe(her.id);
    const body = { email, code, password: 'from the old mailbox' };
    await expect(api.call(authRoutes.resetPassword, { body })).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('cannot become another member’s, and only that member is told', async () => {
    const [her, other] = [await api.signUp(), await api.signUp()];
    expect(await changeEmail(her, other.email)).toEqual({ ok: true });
    await expect(api.mailedCode(other.email)).rejects.toThrow('No code');
    expect(api.mail.at(-1)).toMatchObject({
      to: other.email,
      subject: expect.stringContaining('already has'),
    });
  });
});

describe('deleting an account', () => {
  function addEraseStep(erase) {
    const { modules } = api.context;
    api.context.modules = [...modules, { erase }];
    onTestFinished(() => void (api.context.modules = modules));
    return erase;
  }

  async function tablesMentioning({ id, email }) {
    const { rows } = await api.context.pool.query(
      `select tablename from pg_tables where schemaname = 'public' and query_to_xml(
         format('select * from public.%I', tablename), true, false, '')::text ~ $1`,
      [`${id}|${email}`],
    );
    return rows.map((row) => row.tablename);
  }

  test('needs her password, leaves nothing, tells her devices and frees her email', async () => {
    const her = await api.signUp();
    const tablet = await signIn(her);
    await her.call(accountRoutes.sendConfirmation);
    await expect(leave(her, { password: 'not hers' })).rejects.toMatchObject({
      status: 400,
      field: 'password',
    });
    expect(await tablesMentioning(her)).toContain('users');

    await leave(her);
    await api.settle();
    expect(await tablesMentioning(her)).toEqual([]);
    await expect(api.as(tablet).call(accountRoutes.get)).rejects.toMatchObject(DELETED);
    const again = await api.signUp({ email: her.email });
    expect(again.id).not.toBe(her.id);
    await expect(refresh(tablet)).rejects.toMatchObject(DELETED);
  });

  test('finishes after failing halfway, and the account is closed meanwhile', async () => {
    const her = await api.signUp();
    const erase = addEraseStep(vi.fn().mockRejectedValue(new Error('stopped')));
    await leave(her, { erasePosts: true });
    await api.settle();
    expect(await tablesMentioning(her)).toContain('jobs');
    await expect(signIn(her)).rejects.toMatchObject({ code: 'wrong_password' });
    await expect(refresh(her)).rejects.toMatchObject(DELETED);

    erase.mockReset();
    api.clock.advance(MINUTE);
    await api.settle();
    expect(erase.mock.lastCall[2]).toEqual({ userId: her.id, erasePosts: true });
    expect(await tablesMentioning(her)).toEqual([]);
  });

  test('is repeated after a restore, which ends sign-ins and clears no other device', async () => {
    const [gone, kept, newer] = [await api.signUp(), await api.signUp(), await api.signUp()];
    const backup = await api.db.selectFrom('users').selectAll().where('id', '=', gone.id).execute();
    await leave(gone, { erasePosts: true });
    await api.settle();

    await api.db.deleteFrom('deletedAccounts').execute();
    await api.db.insertInto('users').values(backup).execute();
    await api.db.deleteFrom('users').where('id', '=', newer.id).execute();
    const erase = addEraseStep(vi.fn());
    await runOperator(api, 'after-restore');
    await api.settle();

    expect(printed.mock.lastCall[0]).toContain('Accounts deleted again: 1.');
    expect(erase.mock.lastCall[2]).toEqual({ userId: gone.id, erasePosts: true });
    expect(await tablesMentioning(gone)).toEqual([]);
    await expect(refresh(gone)).rejects.toMatchObject(DELETED);
    await expect(refresh(kept)).rejects.toMatchObject(ENDED);
    await expect(refresh(newer)).rejects.toMatchObject(ENDED);
    await expect(newer.call(accountRoutes.get)).rejects.toMatchObject(ENDED);
    expect((await signIn(kept)).member).toEqual(kept.member);
  });
});
