import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Outlives the account, so that a receipt is never good twice. It holds nothing else of hers.
    create table spent_receipts (transaction_id text primary key);

    create table purchases (
      transaction_id text primary key references spent_receipts,
      user_id uuid not null references users on delete cascade,
      plan text not null check (plan in ('annual', 'monthly', 'lifetime')),
      trial boolean not null,
      expires_at timestamptz,
      created_at timestamptz not null,
      check ((plan = 'lifetime') = (expires_at is null))
    );
    create index on purchases (user_id);
    create unique index one_trial_an_account on purchases (user_id) where trial;
  `.execute(db);
}
