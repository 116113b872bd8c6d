import { userInfo } from 'node:os';
import pg from 'pg';

const LOCAL_ADDRESS = '127.0.0.1:5432';

async function runStatement(
  url: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Returns DATABASE_URL, or else the first usual local login that may create databases. */
async function findMaintenanceUrl(): Promise<string> {
  const logins = [encodeURIComponent(userInfo().username), 'postgres:postgres'];
  const urls = process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : logins.map(login => `postgres://${login}@${LOCAL_ADDRESS}/postgres`);
  let problem = 'the role may not create databases';
  for (const url of urls) {
    try {
      const { rowCount } = await runStatement(
        url,
        'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
      );
      if (rowCount) {
        return url;
      }
    } catch (error) {
      problem = (error as Error).message;
    }
  }
  throw new Error(
    `Cannot use PostgreSQL at ${process.env.DATABASE_URL ? 'DATABASE_URL' : LOCAL_ADDRESS}: ${problem}.\n` +
      'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres with a role that may create databases.',
  );
}

export interface LocalDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates the database `name` if it is missing. The database that DATABASE_URL names is never changed. */
export async function ensureDatabase(
  name: string,
  templateName = 'template0',
): Promise<LocalDatabase> {
  const maintenanceUrl = await findMaintenanceUrl();
  const identifier = pg.escapeIdentifier(name);
  const { rowCount } = await runStatement(
    maintenanceUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (!rowCount) {
    await runStatement(
      maintenanceUrl,
      `create database ${identifier} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  const url = new URL(maintenanceUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      const statement = `drop database if exists ${identifier}`;
      // `pool.end()` resolves before its connections close. Without `force`, PostgreSQL waits 5 s for them.
      await runStatement(maintenanceUrl, statement).catch(() =>
        runStatement(maintenanceUrl, `${statement} with (force)`),
      );
    },
  };
}
