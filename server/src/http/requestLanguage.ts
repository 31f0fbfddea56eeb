import {resolveLanguage, type Language} from '@bambalina/core/text/language';
import type {FastifyRequest} from 'fastify';

export function getRequestLanguage(request: FastifyRequest): Language {
  return resolveLanguage(request.headers['accept-language'] ?? '');
}
