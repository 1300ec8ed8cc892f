import { sql, type Kysely } from 'kysely';

const writing = sql`
  id uuid primary key,
  author_id uuid references users,
  curl_pattern text,
  body text not null,
  created_at timestamptz not null,
  edited_at timestamptz,
  deleted boolean not null default false,
  hidden boolean not null default false,
  reported boolean not null default false,
  held_by_reports boolean not null default false,
  blocked_word text,
  cleared boolean not null default false,
  flagged_at timestamptz,
  status text not null generated always as (
    case
      when deleted then 'deleted'
      when hidden then 'hidden'
      when held_by_reports or blocked_word is not null then 'held'
      when reported then 'reported'
      else 'visible'
    end
  ) stored`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table posts (
      ${writing},
      seq integer generated always as identity unique,
      topic text not null,
      title text not null,
      images jsonb not null default '[]',
      reply_count integer not null default 0,
      answered boolean not null default false,
      words tsvector not null
    );
    create index on posts (topic, seq);
    create index on posts (curl_pattern, seq);
    create index on posts (topic, curl_pattern, seq);
    create index on posts (author_id);
    create index on posts (status) where status in ('reported', 'held', 'hidden');
    create index on posts using gin (words);

    create sequence reply_revisions as integer;
    create table replies (
      ${writing},
      post_id uuid not null references posts,
      position integer generated always as identity,
      revision integer not null default nextval('reply_revisions'),
      helpful boolean not null default false,
      unread boolean not null
    );
    create index on replies (post_id, revision);
    create index on replies (post_id) where unread;
    create index on replies (author_id);
    create index on replies (status) where status in ('reported', 'held', 'hidden');

    create table rule_acceptances (
      user_id uuid primary key references users on delete cascade,
      created_at timestamptz not null
    );

    create table blocks (
      id uuid primary key default gen_random_uuid(),
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      display_name text not null,
      created_at timestamptz not null,
      unique (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table reports (
      id integer generated always as identity primary key,
      post_id uuid not null references posts,
      kind text not null check (kind in ('posts', 'replies')),
      target_id uuid not null,
      reporter_id uuid not null references users on delete cascade,
      reason text not null,
      note text not null,
      quoted text not null,
      outcome text check (outcome in ('upheld', 'unfounded')),
      created_at timestamptz not null
    );
    create unique index on reports (target_id, kind, reporter_id) where outcome is null;
    create index on reports (target_id);
    create index on reports (post_id);
    create index on reports (reporter_id);

    create table suspensions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      created_at timestamptz not null
    );

    create table moderation_log (
      id integer generated always as identity primary key,
      action text not null check (action in ('hide', 'dismiss', 'restore', 'suspend', 'lift')),
      moderator_id uuid references users on delete set null,
      member_id uuid references users on delete set null,
      post_id uuid references posts,
      kind text,
      target_id uuid,
      created_at timestamptz not null
    );
    create index on moderation_log (moderator_id);
    create index on moderation_log (member_id);

    -- Tells every API process the id of a post, member or sign-in that changed, whoever changed it.
    -- Its arguments name the columns that hold such ids.
    create function announce_change() returns trigger language plpgsql as $$
      begin
        perform pg_notify('community', to_jsonb(coalesce(new, old)) ->> name) from unnest(tg_argv) name;
        return null;
      end
    $$;
    create trigger announce after update on posts
      for each row execute function announce_change('id');
    create trigger announce after insert on blocks
      for each row execute function announce_change('blocker_id', 'blocked_id');
    create trigger announce after update of role on users
      for each row execute function announce_change('id');
    create trigger announce after delete on sign_ins
      for each row execute function announce_change('id');
  `.execute(db);
}
