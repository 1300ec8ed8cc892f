import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { DAY, HOUR, MINUTE } from '../../durations';
import { Refusal } from '../../http';
import type { Job } from '../../jobs';
import { UndeliverableError } from '../../ports';
import type { RateLimit } from '../../rateLimiter';
import { addressTakenMail, codeMail } from './mails';
import type { CodePurpose } from './tables';

const CODE_MINUTES = 30;
const MAX_TRIES = 5;
/** How long a request waits for a mail server that is down. */
const DELIVER_WITHIN = DAY;

const message = 'We’ve sent several codes already, so check your spam folder too.';
const MAILS_BY_NETWORK: RateLimit = { name: 'mail-network', max: 100, window: HOUR };
const MAILS_BY_ACCOUNT: RateLimit = { name: 'mail-account', max: 5, window: HOUR, message };
const MAILS_BY_MAILBOX: RateLimit = { name: 'mail-mailbox', max: 10, window: HOUR, message };
const TRIES_BY_NETWORK: RateLimit = { name: 'code-network', max: 100, window: 15 * MINUTE };

interface CodeRequest {
  purpose: CodePurpose;
  /** The account's present address. */
  email: string;
  network: string;
}

interface CheckedCode {
  id: string;
  userId: string;
  /** The address that it was mailed to. */
  email: string;
}

const wrongCode = () =>
  new Refusal(
    400,
    'wrong_code',
    'That code isn’t right, or it has expired. Check the newest email, or ask for another.',
    { field: 'code' },
  );

/** The code is made here, as the mail leaves, so the database never holds one that can be read. */
export const mailCode: Job<{ id: string }> = {
  name: 'mail-code',
  async run({ db, clock, signer, mailer, log }, { id }) {
    const code = String(randomInt(1e8)).padStart(8, '0');
    const request = db.updateTable('mailedCodes').where('id', '=', id);
    const wanted = await request
      .set({ codeHash: signer.sign('code', `${id} ${code}`) })
      .where('expiresAt', '>', new Date(clock.now()))
      .returning(['userId', 'purpose', 'email'])
      .executeTakeFirst();
    if (!wanted) return;

    const { userId, purpose, email } = wanted;
    // Only the owner of a mailbox learns that it has an account.
    const taken = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('id', '<>', userId)
      .executeTakeFirst();
    const expiresAt = new Date(clock.now() + CODE_MINUTES * MINUTE);
    try {
      await mailer.send(taken ? addressTakenMail(email) : codeMail(email, purpose, code, CODE_MINUTES));
    } catch (error) {
      if (!(error instanceof UndeliverableError)) throw error;
      log.error({ err: error }, 'mail was given up');
    }
    await request.set({ expiresAt }).execute();
  },
};

/** Replaces any earlier code. It makes the same queries for an email with no account, and mails nothing. */
export async function requestCode(
  context: Context,
  { purpose, email, network }: CodeRequest,
  to: string,
): Promise<void> {
  const { limits, jobs, clock } = context;
  await limits.take(MAILS_BY_NETWORK, network);
  await limits.take(MAILS_BY_ACCOUNT, `${purpose} ${email}`);
  await limits.take(MAILS_BY_MAILBOX, `${purpose} ${to}`);

  const id = randomUUID();
  const job = await context.transaction(async (tx) => {
    await sql`
      insert into mailed_codes (id, user_id, purpose, email, expires_at)
      select ${id}, id, ${purpose}, ${to}, ${new Date(clock.now() + DELIVER_WITHIN)}
      from users where email = ${email} for share
      on conflict (user_id, purpose) do update
      set id = excluded.id, email = excluded.email, expires_at = excluded.expires_at, code_hash = null, tries = 0
    `.execute(tx);
    return jobs.enqueue(tx, mailCode, { id });
  });
  void jobs.runNow(job);
}

/** Uses up one try, and refuses in the same words whatever was wrong. */
export async function checkCode(
  { db, limits, clock, signer }: Context,
  { purpose, email, network }: CodeRequest,
  code: string,
): Promise<CheckedCode> {
  await limits.take(TRIES_BY_NETWORK, network);
  const mailed = await db
    .updateTable('mailedCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
    .where('purpose', '=', purpose)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', new Date(clock.now()))
    .returning(['id', 'userId', 'email', 'codeHash'])
    .executeTakeFirst();
  if (!mailed?.codeHash || !signer.verify('code', `${mailed.id} ${code}`, mailed.codeHash)) throw wrongCode();
  return mailed;
}

/** Lets only one of two racing requests through, and voids her other codes, which predate this change. */
export async function spendCode(tx: Db, { id, userId }: CheckedCode): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  const spent = await tx.deleteFrom('mailedCodes').where('userId', '=', userId).returning('id').execute();
  if (!spent.some((code) => code.id === id)) throw wrongCode();
}
