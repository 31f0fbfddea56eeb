import {SECOND_MS} from '@bambalina/core/time/durations';
import {buildApp} from './app';
import type {ServerContext, ServerDependencies} from './context';
import {
  closeDatabase,
  connectDatabase,
  QUERY_TIMEOUTS,
} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {exitWithError} from './exitWithError';
import {startWorker} from './jobs/worker';
import {withTimeout} from './withTimeout';

interface RunningServer {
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
  const db = connectDatabase(settings.DATABASE_URL, logger, QUERY_TIMEOUTS);
  const context = {...dependencies, db};
  await migrateDatabase(db, logger);
  const app = await buildApp(context);
  const worker = await startWorker(context);
  const url = await app.listen({host: settings.HOST, port: settings.PORT});

  async function drainServer(): Promise<void> {
    logger.info('server stopping');
    await Promise.all([app.close(), worker.stop()]);
    await closeDatabase(db);
  }

  const shutdownTimeoutMs = settings.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS;
  return {
    url,
    context,
    stop: () => withTimeout(drainServer(), shutdownTimeoutMs, 'Shutdown'),
  };
}

/** Ignores repeats: npm forwards a signal that its whole process group also receives. */
export function stopOnSignals(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (!isStopping) {
        isStopping = true;
        stop().then(() => process.exit(0), exitWithError);
      }
    });
  }
}
