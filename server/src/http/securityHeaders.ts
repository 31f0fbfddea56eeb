import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

/** What OWASP advises for a response that a browser should never render. */
const API_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

// @fastify/helmet would rebuild this middleware on every request.
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults allow inline styles, and upgrade http://localhost to https.
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'"],
      fontSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

declare module 'fastify' {
  interface FastifyContextConfig {
    isPage?: boolean;
  }
}

export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.isPage) {
      setPageHeaders(request.raw, reply.raw, () => done());
    } else {
      reply.headers(API_HEADERS);
      done();
    }
  });
}
