import {SECOND_MS} from '@bambalina/core/time/durations';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {hash} from 'node:crypto';
import type {ServerContext} from './context';
import {createHandlers} from './handlers';
import {isCacheable, registerAccessControl} from './http/accessControl';
import {MAX_JSON_BYTES, registerJsonParser} from './http/jsonParser';
import {registerConnectionDraining} from './http/connectionDraining';
import {registerErrorHandlers, sendError} from './http/errorHandler';
import {registerOpenApi} from './http/openApi';
import {registerRoutes} from './http/registerRoutes';
import {registerRequestLog} from './http/requestLog';
import {registerSecurityHeaders} from './http/securityHeaders';
import {registerPages} from './pages/registerPages';

// For a page of results, a gzip stream costs more memory and time than one call.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

export async function buildApp(
  context: ServerContext,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const requestTimeout = context.limits.requestTimeoutMs;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the query string, which may hold an address.
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: sendError,
    requestTimeout,
    // Node derives its headers timeout from the value given to its constructor.
    http: {requestTimeout, connectionsCheckingInterval: SECOND_MS},
    // The pool closes after the last connection, so a late request can be served.
    return503OnClosing: false,
  });
  registerErrorHandlers(app);
  registerRequestLog(app, context.logger);
  registerConnectionDraining(app);
  registerSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    // The default level takes twice the time to save a tenth of the bytes.
    zlibOptions: {level: 3},
  });
  registerJsonParser(app);
  registerAccessControl(app, context);
  await registerOpenApi(app);
  const handlers = createHandlers(context);
  // Two scopes, so that a request runs only the plugins' hooks that it can need.
  await app.register(async privateScope => {
    await privateScope.register(multipart);
    registerRoutes(privateScope, handlers, route => !isCacheable(route));
  });
  await app.register(async cacheableScope => {
    await cacheableScope.register(etag, {
      weak: true,
      hashFn: body => hash('sha1', body, 'base64'),
    });
    registerRoutes(cacheableScope, handlers, isCacheable);
    await registerPages(cacheableScope, context);
  });
  return app;
}
