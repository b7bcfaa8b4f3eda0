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
import { hasProfile, useUser } from '../../accounts/useUser';
import { useGo } from '../../useGo';
import { useBlocking } from './useBlocking';
import { useReportTarget, useReportSheetState, type ReportTarget } from './useReportTarget';
import { useReportToSend } from './useWaitingReports';

const setVisible = (visible: boolean) => useReportSheetState.setState({ visible });

const hasContacted = ({ id, shopId }: ReportTarget) =>
  contactBook.getState().contacted.some(({ item }) => item.id === id || item.shopId === shopId);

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
  // Separate state, because the open report disappears if a moderator decides it while its details are being typed.
  const [writingAbout, setWritingAbout] = useState<ReportReason>();

  const sending = useReportMutation({
    showsOwnError: true,
    async onSuccess(confirmed) {
      await keepOpenReport(queryClient, target.id, confirmed);
      dropReport(target.id);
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
    isSending: sending.isPending,
    sendError:
      error && (error.code === 'too_many' && !report ? t('reports.dailyCap') : (problemText(error.fields.note) ?? failureText(error))),
    followUpError: followUpError && failureText(followUpError),
    isUndoing: undoing.isPending,
    blocking,
    isWriting: writingAbout !== undefined,
    setWriting(isWriting: boolean) {
      setNote(note ?? report?.note ?? undefined);
      setWritingAbout(isWriting ? report?.reason : undefined);
    },
    note: note ?? report?.note ?? '',
    setNote,
    close() {
      setVisible(false);
      undoing.reset();
      blocking.forgetError();
    },
    send(reason: ReportReason) {
      if (sending.isPending) return;
      if (hasProfile(user)) return post({ reason });
      keepReport({ target, reason });
      setVisible(false);
      go.to('SignIn');
    },
    sendNote: () => writingAbout && post({ reason: report?.reason ?? writingAbout, note }),
    undo: () => report && undoing.mutate({ params: { id: report.id } }),
  };
}
