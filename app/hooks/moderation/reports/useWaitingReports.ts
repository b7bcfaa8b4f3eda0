import { t } from 'i18next';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../contexts/services';
import { showToast } from '../../../contexts/toasts';
import { dropReport, signInProgress, type WaitingReport } from '../../../repositories/signInProgress';
import { useUser } from '../../accounts/useUser';

/** The first report made as a guest, once it can be sent. */
export function useReportToSend(): WaitingReport | undefined {
  const first = useStore(signInProgress, ({ reports }) => reports[0]);
  return useUser() ? first : undefined;
}

/** For the sign-in screen. Someone who leaves it without an account is told that their report has not gone. */
export function useWaitingReports() {
  const { session } = useServices();
  useEffect(
    () => () => {
      const count = signInProgress.getState().reports.length;
      if (count && !session.store.getState().user) showToast({ text: t('signIn.reportKept', { count }) });
    },
    [session]
  );
  return { reports: useStore(signInProgress, ({ reports }) => reports), drop: dropReport };
}
