import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../../scripts/dev/serverCommands';
import { queryDatabase } from './database';
import { MEDIA_DIRECTORY } from './environment';

const REFERENCE_TABLES = ['alembic_version', 'places'];
const SOURCE_DIRECTORIES = ['migrations', 'dev'];
const MEDIA_SNAPSHOT_DIRECTORY = `${MEDIA_DIRECTORY}_snapshot`;
const UNDEFINED_DATABASE_CODE = '3D000';

interface Table {
  name: string;
  columns: string;
}

function listTables(): Promise<Table[]> {
  return queryDatabase<Table>(
    `SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
       AND is_generated = 'NEVER' AND table_name <> ALL ($1)
     GROUP BY table_name`,
    [REFERENCE_TABLES],
  );
}

/** Changes with the migrations, the seed code and the hour, because seed times are relative. */
function computeFingerprint(): string {
  const hash = createHash('sha256').update(
    new Date().toISOString().slice(0, 'YYYY-MM-DDTHH'.length),
  );
  for (const directoryName of SOURCE_DIRECTORIES) {
    const directory = path.join(SERVER_DIRECTORY, directoryName);
    fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(fileName => /\.(py|json|tsv)$/.test(fileName))
      .forEach(name =>
        hash.update(fs.readFileSync(path.join(directory, name))),
      );
  }
  return hash.digest('hex');
}

export async function isSnapshotCurrent(): Promise<boolean> {
  const rows = await queryDatabase(
    "SELECT FROM pg_namespace WHERE nspname = 'snapshot' AND obj_description(oid) = $1",
    [computeFingerprint()],
  ).catch(error => {
    if (error.code !== UNDEFINED_DATABASE_CODE) {
      throw error;
    }
    return [];
  });
  return rows.length > 0 && fs.existsSync(MEDIA_SNAPSHOT_DIRECTORY);
}

export async function saveSnapshot(): Promise<void> {
  fs.mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  fs.cpSync(MEDIA_DIRECTORY, MEDIA_SNAPSHOT_DIRECTORY, { recursive: true });
  const copies = (await listTables()).map(
    ({ name }) => `CREATE TABLE snapshot.${name} AS TABLE public.${name};`,
  );
  await queryDatabase(
    `CREATE SCHEMA snapshot; ${copies.join(' ')}
     COMMENT ON SCHEMA snapshot IS '${computeFingerprint()}'`,
  );
}

export async function restoreSnapshot(): Promise<void> {
  const tables = await listTables();
  // Foreign keys are checked at the end of a statement, so its parts need no order.
  const combineStatements = (parts: string[]): string =>
    `WITH ${parts.map((part, index) => `part${index} AS (${part})`).join(', ')} SELECT;`;
  const deletions = tables.map(({ name }) => `DELETE FROM public.${name}`);
  // Nothing would publish a restored job. The seed leaves only pushes about its history.
  const insertions = tables
    .filter(({ name }) => name !== 'pending_jobs')
    .map(
      ({ name, columns }) =>
        `INSERT INTO public.${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM snapshot.${name}`,
    );
  await queryDatabase(
    combineStatements(deletions) + combineStatements(insertions),
  );
  fs.cpSync(MEDIA_SNAPSHOT_DIRECTORY, MEDIA_DIRECTORY, {
    recursive: true,
    force: false,
  });
}
