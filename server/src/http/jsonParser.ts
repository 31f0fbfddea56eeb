import multipart from '@fastify/multipart';
import type {FastifyInstance} from 'fastify';

export const MAX_JSON_BYTES = 64 * 1024;

export async function registerBodyParsers(app: FastifyInstance): Promise<void> {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many HTTP clients send a JSON content type with a body-less PUT or DELETE.
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body: string, done) => parseJson(request, body || '{}', done),
  );
  await app.register(multipart);
}
