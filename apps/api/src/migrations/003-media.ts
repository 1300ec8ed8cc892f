import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      album text not null check (album in ('users', 'posts')),
      album_id uuid not null,
      id text collate "C" not null,
      user_id uuid not null references users on delete cascade,
      width integer not null,
      height integer not null,
      bytes integer not null,
      created_at timestamptz not null,
      primary key (album, album_id, id)
    );
    create index on photos (user_id);
  `.execute(db);
}
