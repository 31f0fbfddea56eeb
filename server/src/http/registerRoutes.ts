import {
  errorResponseSchema,
  type Access,
  type Route,
} from '@bambalina/core/api/route';
import {routes, type RouteName, type Routes} from '@bambalina/core/api/routes';
import type {FastifyInstance, FastifySchema} from 'fastify';
import type {Handlers} from './handler';
import {getRequestLanguage} from './requestLanguage';
import {createJsonSerializer} from './serialization';
import {compileValidator} from './validation';

function buildSecurity(access: Access): FastifySchema['security'] {
  if (access === 'public') {
    return [];
  }
  return access === 'optional' ? [{}, {bearer: []}] : [{bearer: []}];
}

function describeUpload({options}: Route): string {
  const optionsText = options
    ? ', and optional JSON in the field `options`'
    : '';
  return `Takes multipart/form-data with one file in the field \`file\`${optionsText}.`;
}

function buildSchema(name: string, route: Route): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    security: buildSecurity(route.access),
    ...(route.params && {params: route.params}),
    ...(route.query && {querystring: route.query}),
    ...(route.body && {body: route.body}),
    ...(route.upload && {description: describeUpload(route)}),
    ...(route.responseContentType && {produces: [route.responseContentType]}),
    response: {200: route.response, default: errorResponseSchema},
  };
}

export function registerRoutes(
  app: FastifyInstance,
  handlers: Handlers<Routes>,
  isIncluded: (route: Route) => boolean,
): void {
  app.setValidatorCompiler(compileValidator);
  // Routes serialize their own results, so only an error's body gets here.
  app.setSerializerCompiler(() => body => JSON.stringify(body));
  for (const [name, route] of Object.entries<Route>(routes)) {
    if (!isIncluded(route)) {
      continue;
    }
    // `Handlers` has checked each handler against its own route's schemas.
    const handler = handlers[name as RouteName] as (
      input: object,
    ) => Promise<unknown>;
    const serializeJson = createJsonSerializer(route.response);
    app.route({
      method: route.method,
      url: route.path,
      config: {access: route.access},
      schema: buildSchema(name, route),
      async handler(request, reply) {
        const {params, query, body, session} = request;
        reply.type(
          route.responseContentType ?? 'application/json; charset=utf-8',
        );
        const result = await handler({
          params,
          query,
          body,
          session,
          user: session?.user ?? null,
          language: getRequestLanguage(request),
          request,
          reply,
        });
        const isSerialized =
          typeof result === 'string' || Buffer.isBuffer(result);
        return isSerialized ? result : serializeJson(result);
      },
    });
  }
}
