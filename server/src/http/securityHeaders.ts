import type {FastifyInstance} from 'fastify';
import helmet, {type HelmetOptions} from 'helmet';

/** Uses Helmet directly, because @fastify/helmet rebuilds it on every request. */
export function registerSecurityHeaders(
  app: FastifyInstance,
  options: HelmetOptions,
): void {
  const setHeaders = helmet(options);
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
