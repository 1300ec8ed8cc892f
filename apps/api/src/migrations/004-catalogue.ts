import { searchTextOf } from '@hair/core/catalogue';
import { starterProducts } from '@hair/core/catalogue/starter';
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence catalog_seq as integer;

    create table catalog_revisions (
      seq integer primary key default nextval('catalog_seq'),
      id text not null unique default gen_random_uuid()
    );

    create table catalog_products (
      id text collate "C" primary key,
      barcode text collate "C",
      name text not null,
      brand text not null,
      category text not null,
      ingredient_text text not null,
      search_text text collate "C" not null,
      unrecognized text[],
      source text not null check (source in ('open_beauty_facts', 'member', 'editor')),
      status text not null check (status in ('approved', 'pending', 'rejected')),
      curated boolean not null default false,
      submitted_by uuid references users on delete set null,
      created_at timestamptz not null default now(),
      seq integer unique
    );
    create unique index on catalog_products (barcode) where status = 'approved';
    create index on catalog_products (coalesce(barcode, id)) where status = 'pending';
    create index on catalog_products (submitted_by) where submitted_by is not null;

    create table ingredients (
      id text collate "C" primary key,
      inci_name text not null,
      everyday_name text,
      aliases text[] not null,
      tags text[] not null,
      families text[] not null,
      seq integer not null unique
    );
  `.execute(db);

  const starter = starterProducts().map((product) => ({ ...product, searchText: searchTextOf(product) }));
  await sql`
    insert into catalog_products
      (id, barcode, name, brand, category, ingredient_text, search_text, source, status, curated, seq)
    select *, 'approved', true, nextval('catalog_seq')
    from json_to_recordset(${JSON.stringify(starter)}) as starter (
      id text, barcode text, name text, brand text, category text,
      "ingredientText" text, "searchText" text, source text
    )
  `.execute(db);
  await sql`insert into catalog_revisions default values`.execute(db);
}
