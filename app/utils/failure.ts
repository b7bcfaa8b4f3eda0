import type { ErrorReply, FieldProblem, FieldProblems, ErrorCode } from '@marketplace/contract/errors';
import { exists, t } from 'i18next';

export type FailureCode = ErrorCode | 'network' | 'timeout';

/** What every call to the server rejects with. */
export class CallFailure extends Error {
  readonly fields: FieldProblems;

  constructor(
    readonly code: FailureCode,
    /** Absent when no reply came, so that the write may or may not have happened. */
    readonly status?: number,
    readonly reply?: ErrorReply
  ) {
    super(reply?.message ?? code);
    this.name = 'CallFailure';
    this.fields = reply?.fields ?? {};
  }

  /** The same call may succeed later. */
  get isPassing(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is CallFailure =>
  error instanceof CallFailure && codes.includes(error.code);

/** One sentence for any error. A newer server may send a code that this build has no words for. */
export function failureText(error: unknown): string {
  if (!(error instanceof CallFailure && exists(`errors.refusal.${error.code}`))) return t('errors.unexpected');
  const limit = error.reply?.limit;
  if (limit && exists(`errors.dailyLimit.${limit}`)) return t('errors.untilTomorrow', { what: t(`errors.dailyLimit.${limit}`) });
  return t(`errors.refusal.${error.code}`);
}

export const problemText = (problem: FieldProblem | null | undefined): string | undefined =>
  problem ? t(`errors.field.${exists(`errors.field.${problem}`) ? problem : 'invalid'}`) : undefined;
