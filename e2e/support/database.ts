import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

import { databaseUrl } from './environment';

export type RunSql = (
  statement: string,
  values?: unknown[],
) => Promise<pg.QueryResultRow[]>;

/**
 * For a URL without host or user, the server's driver takes the Unix socket and
 * the login name. node-postgres would take TCP, which usually needs a password.
 */
export async function connectToDatabase() {
  const socketName = `.s.PGSQL.${process.env.PGPORT ?? 5432}`;
  pg.defaults.host =
    ['/var/run/postgresql', '/tmp'].find(directory =>
      existsSync(`${directory}/${socketName}`),
    ) ?? 'localhost';
  pg.defaults.user = userInfo().username;

  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  return client;
}

/** Inserts `fields`, whose camelCase keys name the columns, and returns the new id. */
export async function insertRow(
  sql: RunSql,
  table: string,
  fields: Record<string, unknown>,
): Promise<string> {
  const columns = Object.keys(fields).map(name =>
    name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
  );
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const [row] = await sql(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()}) RETURNING id`,
    Object.values(fields),
  );
  return row.id;
}
