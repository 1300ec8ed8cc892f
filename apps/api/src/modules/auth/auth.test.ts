import { accountRoutes, authRoutes } from '@hair/core/accounts';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestApi } from '../../../../../test/support/api';
import { sweep } from '../../background';
import { DAY, MINUTE } from '../../durations';

const api = await startTestApi({ settings: { trustProxy: ['127.0.0.1'] } });
afterAll(api.close);

const NEW_PASSWORD = 'flaxseed gel on fridays';
const ENDED = { status: 401, code: 'sign_in_ended' };
const WRONG_CODE = { status: 400, code: 'wrong_code', field: 'code' };

const signUp = (body) =>
  api.call(authRoutes.signUp, { body: { displayName: 'Nia', password: NEW_PASSWORD, ...body } });
const signIn = (email, password) => api.call(authRoutes.signIn, { body: { email, password } });
const refresh = ({ refreshToken }) => api.call(authRoutes.refresh, { body: { refreshToken } });
const forgot = (email) => api.call(authRoutes.forgotPassword, { body: { email } });
const reset = (email, code, password = NEW_PASSWORD) =>
  api.call(authRoutes.resetPassword, { body: { email, code, password } });
const resetCode = (email) => forgot(email).then(() => api.mailedCode(email));

describe('signing up and in', () => {
  test('case, stray spaces and the encoding of an accent do not matter', async () => {
    const { member, accessToken } = await signUp({ email: ' Nia@Example.com ', password: 'crème de karité' });
    expect(member).toMatchObject({ email: 'nia@example.com', role: 'member', emailConfirmed: false });
    expect(decodeJwt(accessToken)).toMatchObject({ sub: member.id, role: 'member' });
    expect((await signIn('NIA@example.com ', 'crème de karité'.normalize('NFD'))).member).toEqual(member);
    await expect(signUp({ email: 'nia@EXAMPLE.com' })).rejects.toMatchObject({ status: 409, field: 'email' });
  });

  test('she cannot choose her own role or plan', async () => {
    const { member } = await signUp({ email: 'bold@example.com', role: 'editor', lifetime: true });
    expect(member).toMatchObject({ role: 'member', lifetime: false });
  });

  test.each([
    'too short',
    'x y'.repeat(43),
    'Basketball',
    '1234567890',
    'abcabcabcabc',
    ' '.repeat(10),
    'weak@example.com',
  ])('the password %j is refused', (password) =>
    expect(signUp({ email: 'weak@example.com', password })).rejects.toMatchObject({
      status: 400,
      field: 'password',
    }),
  );

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await api.signUp();
    const refusal = await signIn(email, 'not hers').catch((error) => error);
    expect(refusal).toMatchObject({ status: 400, field: 'password' });
    await expect(signIn('nobody@example.com', 'not hers')).rejects.toEqual(refusal);
  });

  test('the database holds no password, token or code', async () => {
    const { member, refreshToken } = await signUp({ email: 'hashed@example.com' });
    const code = await resetCode(member.email);
    const tables = ['users', 'signIns', 'mailedCodes', 'jobs'];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => api.db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [NEW_PASSWORD, code, ...refreshToken.split('.').slice(2)])
      expect(stored).not.toContain(secret);
  });
});

describe('guessing', () => {
  const attempt = async (server, from, email, password) =>
    (
      await server.send(authRoutes.signIn, {
        body: { email, password },
        headers: { 'x-forwarded-for': from },
      })
    ).status;
  const guesses = (count, guess) => Promise.all(Array.from({ length: count }, (_, index) => guess(index)));

  test('one network gets ten guesses across servers, and cannot lock her out', async () => {
    const { email, password } = await api.signUp();
    const servers = [api, await api.startServer()];
    const statuses = await guesses(60, (n) => attempt(servers[n % 2], `2001:db8::${n + 1}`, email, 'guess'));
    expect(statuses.filter((status) => status !== 429)).toEqual(Array(10).fill(400));
    expect(await attempt(api, '2001:db8::1', email, password)).toBe(429);
    expect(await attempt(api, '192.0.2.1', email, password)).toBe(200);

    api.clock.advance(15 * MINUTE);
    expect(await attempt(api, '2001:db8::1', email, password)).toBe(200);
  });

  test('many networks share fifty guesses, and a reset lets her straight back in', async () => {
    const { email, password } = await api.signUp();
    await guesses(50, (n) => attempt(api, `192.0.2.${n}`, email, 'guess'));
    await expect(signIn(email, password)).rejects.toThrow('Try again in 15 minutes.');
    await reset(email, await resetCode(email));
    expect((await signIn(email, NEW_PASSWORD)).member.email).toBe(email);
  });

  test('a forwarded address is ignored unless the proxy is trusted', async () => {
    const direct = await api.startServer({ settings: { trustProxy: [] } });
    expect(
      await guesses(11, (n) => attempt(direct, `192.0.2.${n}`, 'direct@example.com', 'guess')),
    ).toContain(429);
  });
});

describe('refreshing', () => {
  test('an access token lasts fifteen minutes', async () => {
    const her = await api.signUp();
    api.clock.advance(14 * MINUTE);
    expect(await api.as(her).call(accountRoutes.get)).toEqual(her.member);
    api.clock.advance(MINUTE);
    await expect(api.as(her).call(accountRoutes.get)).rejects.toMatchObject({
      status: 401,
      code: 'token_expired',
    });
    expect(await api.as(await refresh(her)).call(accountRoutes.get)).toEqual(her.member);
  });

  test('an access token that is unsigned, or signed with another key, is refused', async () => {
    const claims = decodeJwt((await api.signUp()).accessToken);
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));
    for (const accessToken of [new UnsecuredJWT(claims).encode(), foreign]) {
      await expect(api.as({ accessToken }).call(accountRoutes.get)).rejects.toMatchObject({ status: 401 });
    }
  });

  test('a lost reply, or ten requests at once, yields one successor', async () => {
    const her = await api.signUp();
    const replies = [
      ...(await Promise.all(Array.from({ length: 10 }, () => refresh(her)))),
      await refresh(her),
    ];
    expect(new Set(replies.map((reply) => reply.refreshToken)).size).toBe(1);
    expect(replies[0].refreshToken).not.toBe(her.refreshToken);
    expect((await refresh(replies[0])).member).toEqual(her.member);
  });

  test('an older token ends that sign-in and no other', async () => {
    const her = await api.signUp();
    const tablet = await signIn(her.email, her.password);
    const latest = await refresh(await refresh(her));
    await expect(refresh(her)).rejects.toMatchObject(ENDED);
    await expect(api.as(latest).call(accountRoutes.get)).rejects.toMatchObject(ENDED);
    await expect(refresh(latest)).rejects.toMatchObject(ENDED);
    expect((await refresh(tablet)).member.id).toBe(her.id);
  });

  test('a token that we never issued ends nothing', async () => {
    const her = await api.signUp();
    const [userId, signInId] = her.refreshToken.split('.');
    await expect(refresh({ refreshToken: `${userId}.${signInId}.made.up` })).rejects.toMatchObject(ENDED);
    expect((await refresh(her)).member.id).toBe(her.id);
  });

  test('a sign-in lasts while it is used, and is swept once it is not', async () => {
    const [active, away] = [await api.signUp(), await api.signUp()];
    api.clock.advance(170 * DAY);
    const renewed = await refresh(active);
    api.clock.advance(11 * DAY);
    await sweep(api.context);
    await expect(away.call(accountRoutes.get)).rejects.toMatchObject(ENDED);
    expect((await refresh(renewed)).member.id).toBe(active.id);
  });

  test('a browser gets its token only as a cookie, which needs its key, and signing out ends it', async () => {
    const { email, password } = await api.signUp();
    const withCookie = (response, body = {}) => ({
      body,
      headers: { cookie: response.headers.get('set-cookie').split(';')[0] },
    });
    const signedIn = await api.send(authRoutes.signIn, {
      body: { email, password, refreshIn: 'cookie' },
      headers: { origin: 'https://hair.example.com' },
    });
    expect(signedIn.headers.get('set-cookie')).toMatch('Path=/api/auth; HttpOnly; Secure; SameSite=Strict');
    const { cookieKey, refreshToken } = await signedIn.json();
    expect(refreshToken).toBeUndefined();

    const another = await api.call(authRoutes.signIn, { body: { email, password, refreshIn: 'cookie' } });
    for (const body of [{}, { cookieKey: another.cookieKey }])
      await expect(api.call(authRoutes.refresh, withCookie(signedIn, body))).rejects.toMatchObject(ENDED);

    const refreshed = await api.send(authRoutes.refresh, withCookie(signedIn, { cookieKey }));
    const reply = await refreshed.json();
    expect(Object.keys(reply)).toEqual(['accessToken', 'cookieKey', 'member']);

    const signedOut = await api.send(authRoutes.signOut, withCookie(refreshed));
    expect(signedOut.headers.get('set-cookie')).toMatch(/^refresh_token=;/);
    await expect(api.as(reply).call(accountRoutes.get)).rejects.toMatchObject(ENDED);
  });
});

describe('a forgotten password', () => {
  test('a code sets a new one once, confirms her email and ends every sign-in', async () => {
    const her = await api.signUp({ confirmed: false });
    const code = await resetCode(her.email);
    await expect(reset(her.email, code, 'basketball')).rejects.toMatchObject({ field: 'password' });

    const spaced = ` ${code.slice(0, 4)}-${code.slice(4)} `;
    const raced = await Promise.allSettled([reset(her.email, spaced), reset(her.email, spaced)]);
    expect(raced.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(refresh(her)).rejects.toMatchObject(ENDED);
    await expect(signIn(her.email, her.password)).rejects.toMatchObject({ code: 'wrong_password' });
    expect((await signIn(her.email, NEW_PASSWORD)).member.emailConfirmed).toBe(true);
  });

  test('a code dies after five tries, thirty minutes or a newer one', async () => {
    const { email } = await api.signUp();
    const tried = await resetCode(email);
    for (const digit of '12345')
      await expect(reset(email, digit.repeat(8))).rejects.toMatchObject(WRONG_CODE);
    await expect(reset(email, tried)).rejects.toMatchObject(WRONG_CODE);

    const late = await resetCode(email);
    api.clock.advance(30 * MINUTE);
    await expect(reset(email, late)).rejects.toMatchObject(WRONG_CODE);

    const [older, newer] = [await resetCode(email), await resetCode(email)];
    await expect(reset(email, older)).rejects.toMatchObject(WRONG_CODE);
    expect((await reset(email, newer)).member.email).toBe(email);
  });

  test('a confirmation code resets nothing', async () => {
    const her = await api.signUp({ confirmed: false });
    await her.call(accountRoutes.sendConfirmation);
    await expect(reset(her.email, await api.mailedCode(her.email))).rejects.toMatchObject(WRONG_CODE);
  });

  test('answers and limits do not show who is a member', async () => {
    const her = await api.signUp();
    for (const email of [her.email, 'stranger@example.com']) {
      for (let count = 0; count < 5; count++) expect(await forgot(email)).toEqual({ ok: true });
      await expect(forgot(email)).rejects.toMatchObject({ status: 429 });
      await expect(reset(email, '00000000')).rejects.toMatchObject(WRONG_CODE);
    }
    await expect(api.mailedCode('stranger@example.com')).rejects.toThrow('No code');
  });
});

test('sign-ins that are read together each give their own member, as she is now', async () => {
  const [nia, gone, editor] = await Promise.all([api.signUp(), api.signUp(), api.signUp({ role: 'editor' })]);
  const read = (...members) =>
    Promise.all(members.map(({ accessToken }) => api.context.currentMember(decodeJwt(accessToken).sid)));
  expect(await read(nia, gone, editor)).toEqual([nia.member, gone.member, editor.member]);

  await api.call(authRoutes.signOut, { body: { refreshToken: gone.refreshToken } });
  await api.db.updateTable('users').set({ role: 'member' }).where('id', '=', editor.id).execute();
  expect(await read(editor, gone, nia, nia)).toEqual([
    { ...editor.member, role: 'member' },
    undefined,
    nia.member,
    nia.member,
  ]);
});
