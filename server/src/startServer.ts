import {buildApp} from './app';
import type {ServerContext, ServerDependencies} from './context';
import {connectDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {exitWithError} from './exitWithError';
import {startWorker} from './jobs/worker';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in flight, then closes the database pool. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the job worker and listens. */
export async function startServer(
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const {settings, logger} = dependencies;
  const db = connectDatabase(settings.DATABASE_URL, logger);
  const context = {...dependencies, db};
  await migrateDatabase(db, logger);
  const app = await buildApp(context);
  const worker = await startWorker(context);
  const url = await app.listen({host: settings.HOST, port: settings.PORT});
  return {
    url,
    context,
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await db.$client.end();
    },
  };
}

export function stopOnSignals(stop: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      stop().then(() => process.exit(0), exitWithError);
    });
  }
}
