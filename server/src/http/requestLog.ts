import type {FastifyInstance} from 'fastify';

/** Logs the route pattern, never the URL. Successful reads log at debug level. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const isSuccessfulRead = request.method === 'GET' && reply.statusCode < 400;
    request.log[isSuccessfulRead ? 'debug' : 'info'](
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });
}
