import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table record_totals (
      user_id uuid primary key references users on delete cascade,
      seq integer not null,
      count integer not null,
      size integer not null
    );

    create table records (
      user_id uuid not null references users on delete cascade,
      kind text collate "C" not null,
      id text collate "C" not null,
      seq integer not null,
      stamp text not null,
      size integer not null,
      data json,
      primary key (user_id, kind, id)
    ) partition by list (kind);
    create index on records (user_id, seq);

    create table hair_profiles partition of records for values in ('profile');
    create table shelf_products partition of records for values in ('product');
    create table scans partition of records for values in ('scan');
    create table routines partition of records for values in ('routine');
    create table washes partition of records for values in ('wash');
    create table habits partition of records for values in ('habit');
    create table habit_checks partition of records for values in ('habitCheck');
    create table growth_entries partition of records for values in ('growthEntry');
    create table styles partition of records for values in ('style');
    create table reminders partition of records for values in ('reminder');
    create table other_records partition of records default;
  `.execute(db);
}
