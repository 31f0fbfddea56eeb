import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** Returns the driver's error. Drizzle's wrapper quotes the query's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** For `.catch()`: turns the violation of a named constraint into a refusal. */
export function mapConstraintErrors(
  errorsByConstraint: Record<string, () => Error>,
) {
  return (error: unknown): never => {
    const createError =
      errorsByConstraint[getDatabaseError(error)?.constraint ?? ''];
    throw createError ? createError() : error;
  };
}
