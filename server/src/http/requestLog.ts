import type {FastifyInstance} from 'fastify';
import type {Logger} from 'pino';

/** Logs the route pattern, never the URL. Successful reads log at debug level. */
export function registerRequestLog(app: FastifyInstance, logger: Logger): void {
  app.addHook('onResponse', (request, reply, done) => {
    const isSuccessfulRead = request.method === 'GET' && reply.statusCode < 400;
    const level = isSuccessfulRead ? 'debug' : 'info';
    if (logger.isLevelEnabled(level)) {
      request.log[level](
        {
          method: request.method,
          route: request.routeOptions.url,
          status: reply.statusCode,
          durationMs: Math.round(reply.elapsedTime),
        },
        'request completed',
      );
    }
    done();
  });
}
