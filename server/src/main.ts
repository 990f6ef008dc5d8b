import { Logger } from '@nestjs/common';
import { loadConfig } from './config/config.js';
import { StartupError } from './config/startup-error.js';
import { createApp } from './create-app.js';
import { DATABASE } from './database/database.module.js';
import { assertDatabaseReady } from './database/migrations.js';

async function startServer(): Promise<void> {
  const config = loadConfig();
  const app = await createApp(config);
  await assertDatabaseReady(app.get(DATABASE));

  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(config.PORT).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on PORT ${config.PORT}. ${String(error)}`);
  });

  new Logger('Http').log('Server listening', { address: app.getHttpServer().address() });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
