// Run by `npm run db:generate`. The app imports its migrations as JSON: Metro cannot import SQL.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/db/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
