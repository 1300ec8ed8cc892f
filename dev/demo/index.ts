import { startSignIn, toMember, type Context } from '@hair/api';
import type { SignedIn } from '@hair/core/accounts';
import { createCaller, type Caller } from '../caller';
import { loadCommunity } from './community';
import { loadHistories } from './histories';
import { DEMO_MEMBERS, loadMembers } from './members';

export interface Demo {
  context: Context;
  /** The running API's origin, without `/api`. */
  apiUrl: string;
  /** Signs a demo member in, so that her data goes through the real routes. */
  signIn: (name: keyof typeof DEMO_MEMBERS) => Promise<Caller & SignedIn>;
}

/** Each is loaded once, in order. One that was interrupted runs again, so it must be repeatable. */
const STEPS: Record<string, (demo: Demo) => Promise<void>> = {
  members: loadMembers,
  community: loadCommunity,
  histories: loadHistories,
};

/** Loads the steps that this database lacks, and says whether it is a demo database. */
export async function loadDemoData(context: Context, apiUrl: string): Promise<boolean> {
  const { db, pool } = context;

  // Staff with a published password must never land among real members.
  const real = await pool.query(`select from users where to_regclass('demo_steps') is null limit 1`);
  if (real.rowCount) return false;
  await pool.query('create table if not exists demo_steps (name text primary key)');

  const signIn: Demo['signIn'] = async (name) => {
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', DEMO_MEMBERS[name].id)
      .executeTakeFirstOrThrow();
    const signedIn = await startSignIn(context, db, toMember(user));
    return { ...signedIn, ...createCaller(apiUrl, () => signedIn.accessToken) };
  };

  for (const [name, load] of Object.entries(STEPS)) {
    const loaded = await pool.query('select from demo_steps where name = $1', [name]);
    if (loaded.rowCount) continue;
    console.log(`Loading demo data: ${name}`);
    await load({ context, apiUrl, signIn });
    await pool.query('insert into demo_steps values ($1)', [name]);
  }
  return true;
}
