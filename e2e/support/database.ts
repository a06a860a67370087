import { userInfo } from 'node:os';
import pg from 'pg';
import { DATABASE_URL } from './environment';

// libpq, which the server uses, has the same default.
pg.defaults.user = userInfo().username;

export async function queryDatabase<Row extends pg.QueryResultRow>(
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Moves the spot's creation and capture into the past. */
export async function backdateSpot(
  spotId: string,
  age: { days?: number; hours?: number },
): Promise<void> {
  await queryDatabase(
    `UPDATE spots
     SET created_at = created_at - $2::interval, captured_at = captured_at - $2::interval
     WHERE id = $1`,
    [spotId, `${(age.days ?? 0) * 24 + (age.hours ?? 0)} hours`],
  );
}

export async function countPendingJobs(): Promise<number> {
  return (await queryDatabase('SELECT FROM pending_jobs')).length;
}
