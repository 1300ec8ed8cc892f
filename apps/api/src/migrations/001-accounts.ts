import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      email_confirmed boolean not null default false,
      password_hash text not null,
      display_name text not null,
      role text not null default 'member' check (role in ('member', 'moderator', 'editor')),
      created_at timestamptz not null default now(),
      premium_until timestamptz,
      lifetime boolean not null default false
    );

    create table sign_ins (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      token_hash text not null,
      expires_at timestamptz not null
    );
    create index on sign_ins (user_id);

    create table mailed_codes (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null check (purpose in ('reset', 'confirm')),
      email text not null,
      code_hash text,
      tries integer not null default 0,
      expires_at timestamptz not null,
      unique (user_id, purpose)
    );

    create table deleted_accounts (marker text primary key);

    create table rate_counters (
      key text primary key,
      count integer not null,
      resets_at timestamptz not null
    );

    create table jobs (
      id uuid primary key,
      name text not null,
      payload jsonb not null,
      attempts integer not null,
      run_at timestamptz not null
    );
    create index on jobs (run_at);
  `.execute(db);
}
