import type { ReportReason } from '@marketplace/contract/moderation/reporting';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../contexts/services';
import { showToast } from '../../../contexts/toasts';
import { keepOpenReport, useReportMutation, useTakeBackReportMutation } from '../../../queries/reports';
import { contactBook } from '../../../repositories/contactBook';
import { dropReport, keepReport } from '../../../repositories/signInProgress';
import { failedWith, failureText, problemText } from '../../../utils/failure';
import { minorOf, type TypedAmount } from '../../../utils/typedAmount';
import { useUser } from '../../accounts/useUser';
import { useGo } from '../../useGo';
import { useBlocking } from './useBlocking';
import { useIsAttaching } from './useIsAttaching';
import { useReportTarget, useReportSheetState, type ReportTarget } from './useReportTarget';
import { useReportToSend } from './useWaitingReports';

const setVisible = (visible: boolean) => useReportSheetState.setState({ visible });

const hasContacted = ({ id, shopId }: ReportTarget) =>
  contactBook.getState().contacted.some(({ item }) => item.id === id || item.shopId === shopId);

export interface TypedProof {
  amount: TypedAmount;
  paidPhone: string;
  screenshotKeys: string[];
}

const proofFields = ({ amount, paidPhone, screenshotKeys }: TypedProof) => ({
  // An amount that cannot be read goes as 0, which is refused, so that it is never dropped unnoticed.
  paidMinor: amount.text.trim() ? (minorOf(amount) ?? 0) : null,
  paidCurrency: amount.currency,
  paidPhone: paidPhone.trim() || null,
  screenshotKeys,
});

export type ReportSheetModel = ReturnType<typeof useReportSheet>;

/** "Sent" shows only for a report that the server has confirmed. */
export function useReportSheet(target: ReportTarget, onBlocked: () => void) {
  const { queryClient } = useServices();
  const go = useGo();
  const user = useUser();
  const waiting = useReportToSend();
  const { report, isOwn } = useReportTarget(target);
  const visible = useReportSheetState(state => state.visible);
  const [note, setNote] = useState<string>();
  const [proof, setProof] = useState<TypedProof>();
  const isAttaching = useIsAttaching();
  // Separate state, because the open report disappears if a moderator decides it while its details are being typed.
  const [writingAbout, setWritingAbout] = useState<ReportReason>();

  const sending = useReportMutation({
    showsOwnError: true,
    async onSuccess(confirmed) {
      await keepOpenReport(queryClient, target.id, confirmed.outcome ? undefined : confirmed);
      dropReport(target.id);
      if (confirmed.outcome) return setVisible(true);
      setProof(undefined);
      setWritingAbout(undefined);
      setNote(undefined);
      if (useReportSheetState.getState().visible) AccessibilityInfo.announceForAccessibility(t('reports.sent'));
      else showToast({ text: t('reports.sent'), tone: 'success' });
    },
    onError(error) {
      // Someone who closed the sheet meanwhile must not be left believing that it went.
      useReportSheetState.setState({ target, visible: true });
      if (!error.isPassing && error.code !== 'signed_out') dropReport(target.id);
    },
  });

  async function finishUndo() {
    await keepOpenReport(queryClient, target.id);
    setVisible(false);
    setNote(undefined);
    setProof(undefined);
    showToast({ text: t('reports.undone') });
  }
  const undoing = useTakeBackReportMutation({
    showsOwnError: true,
    onSuccess: finishUndo,
    // An earlier attempt worked, and its reply was lost.
    onError: error => failedWith(error, 'not_found') && finishUndo(),
  });

  const blocking = useBlocking(report?.shopId ?? '', {
    showsOwnError: true,
    onBlocked() {
      setVisible(false);
      onBlocked();
    },
  });

  const post = (said: { reason: ReportReason; note?: string }) =>
    sending.mutate({
      body: { targetType: target.type, targetId: target.id, version: target.version, contacted: hasContacted(target), ...said },
    });

  const waitingReason = waiting?.target.id === target.id ? waiting.reason : undefined;
  const sendWaiting = useEffectEvent((reason: ReportReason) => post({ reason }));
  useEffect(() => void (waitingReason && sendWaiting(waitingReason)), [waitingReason]);

  const followUpError = blocking.error ?? (failedWith(undoing.error, 'not_found') ? null : undoing.error);
  const { error } = sending;
  return {
    visible: visible && !isOwn,
    report,
    /** The reason being sent, or the one kept after a failure. */
    chosen: sending.isPending || error ? sending.variables?.body.reason : undefined,
    isSending: sending.isPending || isAttaching,
    /** A moderator has dismissed this very report, so it was not filed again. */
    wasDismissed: Boolean(sending.data?.outcome),
    problems: error?.fields ?? {},
    sendError:
      error && (error.code === 'too_many' && !report ? t('reports.dailyCap') : (problemText(error.fields.note) ?? failureText(error))),
    followUpError: followUpError && failureText(followUpError),
    isUndoing: undoing.isPending,
    blocking,
    isWriting: writingAbout !== undefined,
    setWriting(isWriting: boolean) {
      setNote(note ?? report?.note ?? undefined);
      setWritingAbout(isWriting ? (report ?? sending.data)?.reason : undefined);
    },
    note: note ?? report?.note ?? '',
    setNote,
    proof,
    setProof,
    close() {
      setVisible(false);
      undoing.reset();
      blocking.forgetError();
    },
    send(reason: ReportReason) {
      if (sending.isPending) return;
      if (user) return post({ reason });
      keepReport({ target, reason });
      setVisible(false);
      go.to('SignIn', { to: 'report' });
    },
    sendNote: () => writingAbout && post({ reason: report?.reason ?? writingAbout, note, ...(proof && proofFields(proof)) }),
    undo: () => report && undoing.mutate({ params: { id: report.id } }),
  };
}
