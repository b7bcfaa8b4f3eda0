/** Something that the server depends on is failing, and the same request can succeed later. */
export class Outage extends Error {}

const PASSING_CODES = new Set([
  ...['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'],
  // PostgreSQL's: connection exceptions, then shutting down or starting up.
  ...['08000', '08001', '08003', '08004', '08006', '57P01', '57P02', '57P03'],
  // A full disk, too many connections, a deadlock, and a statement or a transaction that ran out of time.
  ...['53100', '53300', '40P01', '57014', '25P03'],
]);
// The driver's own connection errors have no code, so they are recognised by their messages.
const PASSING_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the failure is temporary, so that the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof Outage) return true;
  if (!(error instanceof Object)) return false;
  const { code = '', syscall, message, cause } = error as NodeJS.ErrnoException;
  // A stopped PostgreSQL takes its Unix socket's file away.
  const socketGone = code === 'ENOENT' && syscall === 'connect';
  return socketGone || PASSING_CODES.has(code) || PASSING_MESSAGE.test(message) || isOutage(cause);
}
