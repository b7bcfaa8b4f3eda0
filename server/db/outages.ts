// Socket errors, then PostgreSQL's: connection exception, shutting down or starting up, too many connections, deadlock.
const PASSING_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|0800[0-6]|57P0[1-3]|53300|40P01)$/;
// The driver gives these no code.
const PASSING_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the database failed in a way that passes, so that the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Object)) return false;
  const { code = '', syscall, message, cause } = error as NodeJS.ErrnoException;
  // A stopped PostgreSQL takes its Unix socket's file away.
  const socketGone = code === 'ENOENT' && syscall === 'connect';
  return socketGone || PASSING_CODE.test(code) || PASSING_MESSAGE.test(message) || isOutage(cause);
}
