import {unwrapQueryError} from './errors';

/** SQLSTATE: connection, exhausted resources, shutdown, idle transaction timeout. */
const SQL_STATE_PATTERN = /^(08|53|57P|25P03)/;

const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

// The driver's own connection errors have no code. ENOENT is a missing Unix socket.
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable|connect ENOENT)/;

/** Distinguishes an outage, which a retry can outlast, from a faulty query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  const code = 'code' in cause ? String(cause.code) : '';
  return (
    SQL_STATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    MESSAGE_PATTERN.test(cause.message)
  );
}
