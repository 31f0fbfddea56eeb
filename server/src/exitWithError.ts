import {unwrapQueryError} from './database/errors';
import {describeError} from './describeError';

/** Ends a command with the error's message and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(unwrapQueryError(error)));
  process.exit(1);
}
