import { createLogger } from '../src/createLogger.js';
import { createDatabase } from '../src/database/createDatabase.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { parseCommandLine } from '../src/operator/parseCommandLine.js';
import { runEntryPoint } from '../src/processLifecycle.js';
import { parseSettings } from '../src/settings.js';

await runEntryPoint(async () => {
  const { command, options } = parseCommandLine(process.argv.slice(2));
  const { DATABASE_URL: databaseUrl } = parseSettings(process.env, ['DATABASE_URL']);
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase({ databaseUrl, poolSize: 1, logger });
  console.log(await command.run(database, options));
  await database.close();
});
