export function describeError(error: unknown): string {
  // Node reports a refused dual-stack connection as an AggregateError with no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
