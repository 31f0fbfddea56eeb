import {pino, type DestinationStream, type Logger} from 'pino';
import {unwrapQueryError} from './database/errors';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]+@[\w-]+\.[\w.-]+/g;

/** Keeps the fields that cannot hold query parameters, and masks addresses. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  const description =
    cause instanceof Error ? (cause.stack ?? cause.message) : String(cause);
  return {
    code: cause instanceof Error && 'code' in cause ? cause.code : undefined,
    stack: description.replace(EMAIL_ADDRESS_PATTERN, '[address]'),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
