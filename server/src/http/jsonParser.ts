import type {FastifyInstance} from 'fastify';

export const MAX_JSON_BYTES = 64 * 1024;

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many HTTP clients send a JSON content type with a body-less PUT or DELETE.
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body: string, done) => parseJson(request, body || '{}', done),
  );
}
