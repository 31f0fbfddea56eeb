import type {PushSender} from '@bambalina/core/notifications/PushGateway';
import type {Clock} from '@bambalina/core/time/clock';
import type {Logger} from 'pino';
import type {PooledDatabase} from './database/connection';
import type {Limits} from './limits';
import type {Mailer} from './mail/Mailer';
import type {Settings} from './settings';

/** What an entry point hands in. */
export interface ServerDependencies {
  settings: Settings;
  mailer: Mailer;
  /** Without it, pushes are off and the in-app notification list still fills. */
  push?: PushSender;
  clock: Clock;
  limits: Limits;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  db: PooledDatabase;
}
