import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {isDatabaseUnavailable} from '../database/isDatabaseUnavailable';
import {commonErrors, HttpError} from './errors';
import {getRequestLanguage} from './requestLanguage';

function toHttpError(error: FastifyError): HttpError {
  const {statusCode = 500} = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (statusCode === 413) {
    return commonErrors.bodyTooLarge();
  }
  if (statusCode === 415) {
    return commonErrors.unsupportedMediaType();
  }
  if (statusCode < 500) {
    return commonErrors.malformedRequest();
  }
  return isDatabaseUnavailable(error)
    ? commonErrors.unavailable({cause: error})
    : commonErrors.internal({cause: error});
}

/** Logs a server error, sets the status and headers, and returns the body's fields. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): {code: string; message: string} {
  const {status, code, localizedMessage, retryAfterSeconds, cause} =
    toHttpError(error);
  if (status >= 500) {
    request.log.error({err: cause ?? error}, 'request failed');
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.status(status).header('cache-control', 'no-store');
  return {code, message: localizedMessage[getRequestLanguage(request)]};
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = prepareErrorReply(error, request, reply);
  reply.type('application/json').send(body);
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw commonErrors.notFound();
  });
}
