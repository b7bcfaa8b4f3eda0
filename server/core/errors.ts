import { FIELD_PROBLEMS, API_ERRORS, type ErrorReply, type FieldProblems, type ErrorCode } from '@marketplace/contract/errors';

/** A request that the rules turn down. Throwing it rolls the transaction back and becomes the reply. */
export class RequestError extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, { fields, ...details }: Omit<ErrorReply, 'code' | 'message'> = {}) {
    const [status, summary] = API_ERRORS[code];
    const causes = Object.entries(fields ?? {}).map(([field, problem]) => `${field} ${FIELD_PROBLEMS[problem]}`);
    super(causes.length ? `${summary}: ${causes.join('; ')}` : summary);
    this.status = status;
    // `details` may be another error's whole reply, whose code must not win.
    this.reply = { ...details, code, message: this.message, fields };
  }
}

export function refuseProblems(fields: FieldProblems): void {
  if (Object.keys(fields).length) throw new RequestError('invalid', { fields });
}

/** Returns the value, or throws a 404. Someone else's object gets the same 404, so that nobody learns that it exists. */
export function found<T>(value: T | null | undefined): T {
  if (value === undefined || value === null) throw new RequestError('not_found');
  return value;
}

export function refuseStale(seen: number | undefined, current: number | null): void {
  if (seen !== undefined && seen !== current) throw new RequestError('stale_version');
}
