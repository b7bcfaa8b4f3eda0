import { LIMITS } from '@marketplace/contract/limits';
import type { ReportReason, TargetType } from '@marketplace/contract/moderation/reporting';
import { createStore } from 'zustand/vanilla';
import { log } from '../utils/log';
import { watchOtherTabs } from './otherTabs';
import { deviceValue } from './storedValue';

export interface ReportTarget {
  type: TargetType;
  id: string;
  /** The version of the listing that this person saw, which becomes the evidence. */
  version?: number;
  shopId?: string;
  title?: string;
}

export interface WaitingReport {
  target: ReportTarget;
  reason: ReportReason;
}

export interface AwaitedCode {
  phone: string;
  long: boolean;
  askedAt: number;
  /** False when no new long code could be sent, so that an earlier one must serve. */
  isSent: boolean;
}

interface SignInProgress {
  code?: AwaitedCode;
  /** What a guest reported. They go once there is an account to send them from. */
  reports: WaitingReport[];
}

const KEY = 'session.progress';
const NONE: SignInProgress = { code: undefined, reports: [] };
const stored = deviceValue<SignInProgress>(KEY);

/** What must outlast a reload, or Android ending the app while the person reads their SMS. */
export const signInProgress = createStore<SignInProgress>(() => NONE);

function change(part: Partial<SignInProgress>): void {
  signInProgress.setState(part);
  const progress = signInProgress.getState();
  (progress.code || progress.reports.length ? stored.write(progress) : stored.clear()).catch(log.warn);
}

export async function loadSignInProgress(): Promise<void> {
  const progress = { ...NONE, ...(await stored.read()) };
  const isStale = progress.code && Date.now() - progress.code.askedAt > LIMITS.codeLifeSeconds * 1000;
  if (isStale) change({ ...progress, code: undefined });
  else signInProgress.setState(progress);
}
watchOtherTabs(key => key === KEY && void loadSignInProgress());

const reportsBesides = (targetId: string) => signInProgress.getState().reports.filter(({ target }) => target.id !== targetId);

export const awaitCode = (code: AwaitedCode | undefined): void => change({ code });
export const keepReport = (report: WaitingReport): void => change({ reports: [...reportsBesides(report.target.id), report] });
export const dropReport = (targetId: string): void => change({ reports: reportsBesides(targetId) });
export const eraseSignInProgress = (): void => change(NONE);
