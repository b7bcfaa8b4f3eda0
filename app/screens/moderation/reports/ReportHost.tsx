import { useEffect } from 'react';
import { Sheet } from '../../../components/ui/Sheet';
import { useUser } from '../../../hooks/accounts/useUser';
import { useReportSheet } from '../../../hooks/moderation/reports/useReportSheet';
import { startReport, useReportSheetState, type ReportTarget } from '../../../hooks/moderation/reports/useReportTarget';
import { useReportToSend } from '../../../hooks/moderation/reports/useWaitingReports';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { ReasonList } from './ReasonList';
import { ReportDetails } from './ReportDetails';
import { ReportReceipt } from './ReportReceipt';

/** The app's one report sheet. It is in the first download, so that it opens at once and without a network. */
export function ReportHost({ currentScreen }: { currentScreen: string | undefined }) {
  const go = useGo();
  const userId = useUser()?.id;
  const target = useReportSheetState(state => state.target);
  // What someone had chosen or typed goes when they sign out.
  useEffect(() => (userId ? () => useReportSheetState.setState({ target: null }) : undefined), [userId]);
  // The sheet sends a guest's report once they have signed in, so that they see it go and can take it back.
  const waitingTarget = useReportToSend()?.target;
  useEffect(() => waitingTarget && startReport(waitingTarget), [waitingTarget]);

  // A blocked seller's listing no longer opens, so there is nothing to stay for.
  return target && <ReportSheet key={target.id} target={target} onBlocked={() => currentScreen === 'Listing' && go.back()} />;
}

function ReportSheet({ target, onBlocked }: { target: ReportTarget; onBlocked: () => void }) {
  const { t } = useWords();
  const sheet = useReportSheet(target, onBlocked);
  const { report, isWriting } = sheet;
  const title = t(isWriting ? 'reports.addDetails' : report ? 'reports.sent' : `reports.sheetTitle.${target.type}`);
  return (
    <Sheet visible={sheet.visible} title={title} onClose={sheet.close} flush={!report && !isWriting}>
      {isWriting && <ReportDetails sheet={sheet} />}
      {!isWriting &&
        (report ? <ReportReceipt sheet={sheet} report={report} /> : <ReasonList sheet={sheet} type={target.type} subject={target.title} />)}
    </Sheet>
  );
}
