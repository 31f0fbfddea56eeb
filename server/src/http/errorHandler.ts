import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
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
  return statusCode < 500
    ? commonErrors.malformedRequest()
    : commonErrors.internal({cause: error});
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, code, localizedMessage, retryAfterSeconds, cause} =
    toHttpError(error);
  if (status >= 500) {
    request.log.error({err: cause ?? error}, 'request failed');
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply
    .status(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({code, message: localizedMessage[getRequestLanguage(request)]});
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw commonErrors.notFound();
  });
}
