import { create } from 'zustand';
import { useOpenReportsQuery, type OpenReport } from '../../../queries/reports';
import type { ReportTarget } from '../../../repositories/signInProgress';
import { useUser } from '../../accounts/useUser';

export type { ReportTarget };

/** The target outlasts the sheet, so that a failed report or a half-written note is there when it opens again. */
export const useReportSheetState = create<{ target: ReportTarget | null; visible: boolean }>(() => ({ target: null, visible: false }));

/** Opens the app's single report sheet, from any screen. Choosing a reason there sends the report. */
export const startReport = (target: ReportTarget): void => useReportSheetState.setState({ target, visible: true });

export function useOpenReports(): OpenReport[] | undefined {
  const isSignedIn = useUser() !== null;
  return useOpenReportsQuery(isSignedIn).data?.items;
}

export function useReportTarget(target: ReportTarget) {
  const ownShopId = useUser()?.shopId;
  return {
    /** This person's report on the target, while it awaits a decision. */
    report: useOpenReports()?.find(({ targetId }) => targetId === target.id),
    isOwn: Boolean(ownShopId) && ownShopId === target.shopId,
    start: () => startReport(target),
  };
}
