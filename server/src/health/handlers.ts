import type {healthRoutes} from '@bambalina/core/health/routes';
import type {ServerContext} from '../context';
import {commonErrors} from '../http/errors';
import type {Handlers} from '../http/handler';

export function createHealthHandlers({
  db,
  clock,
}: ServerContext): Handlers<typeof healthRoutes> {
  return {
    async getHealth({reply}) {
      await db.$client.query('select 1').catch((cause: unknown) => {
        throw commonErrors.unavailable({cause});
      });
      // Phones correct their clocks by `time`, so no cache may serve it.
      reply.header('cache-control', 'no-store');
      return {status: 'ok', time: new Date(clock.now()).toISOString()};
    },
  };
}
