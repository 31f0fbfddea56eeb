import type {FastifyInstance} from 'fastify';

const CHECK_INTERVAL_MS = 100;

/**
 * Node closes only the connections that are idle when the server starts to
 * close. A busy one would delay the exit until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(
      () => app.server.closeIdleConnections(),
      CHECK_INTERVAL_MS,
    );
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
