import {unwrapQueryError} from './database/errors';

function describeError(error: unknown): string {
  // Node reports a refused dual-stack connection as an AggregateError with no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with the error's message and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(unwrapQueryError(error)));
  process.exit(1);
}
