import type { LedgerEntry } from '@marketplace/contract/api/transfers';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import type { TransferState } from '@marketplace/contract/orders/transferStates';
import { mdiBankTransferOut, mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Column } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { FrameWidthContext } from '../../contexts/screenPlace';
import { useConfirmedRemoval } from '../../hooks/business/useConfirmedRemoval';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { useLedgerExport, useLedgerQuery, useRefundEntryMutation, useUndoTransferMutation } from '../../queries/transfers';
import { TransferTotals } from '../orders/transfers/TransferParts';
import { LedgerCard, TransferSheet } from './LedgerCard';

/** What waits for a moderator comes first. */
const STATES: TransferState[] = ['due', 'missing', 'disputed', 'held', 'sent', 'received'];

export function Ledger() {
  const { t, language } = useWords();
  const online = useOnline();
  const [state, setState] = useState<TransferState>('due');
  // The entry as it was when chosen: the list may change under an open sheet.
  const [recording, setRecording] = useState<LedgerEntry>();
  const undoing = useConfirmedRemoval<LedgerEntry>(useUndoTransferMutation);
  const refunding = useConfirmedRemoval<LedgerEntry>(useRefundEntryMutation);
  const exporting = useLedgerExport();
  const pages = useLedgerQuery(state);
  const { totals = [], counts = {} } = pages.firstPage ?? {};

  const header = (
    <Column gap="sm">
      <TransferTotals
        totals={totals}
        rows={[
          ['heldMinor', t('transfers.state.held')],
          ['dueToSellersMinor', t('transfers.dueToSellers')],
          ['dueToBuyersMinor', t('transfers.dueToBuyers')],
          ['sentMinor', t('transfers.state.sent')],
        ]}
      />
      <Button
        variant="tonal"
        icon={mdiTrayArrowDown}
        label={t('transfers.export')}
        busy={exporting.isPending}
        disabled={!online}
        onPress={() => exporting.mutate({ language, name: t('transfers.fileName') })}
      />
      <ChipRow>
        {STATES.map(one => (
          <Chip key={one} label={t(`transfers.state.${one}`)} count={counts[one]} selected={one === state} onPress={() => setState(one)} />
        ))}
      </ChipRow>
    </Column>
  );

  return (
    <FrameWidthContext value="medium">
      <PagedList
        pages={pages}
        header={header}
        empty={{ icon: mdiBankTransferOut, title: t('transfers.noEntries'), hint: t('transfers.noEntriesHint') }}
        renderItem={entry => <LedgerCard entry={entry} onRecord={setRecording} onUndo={undoing.ask} onRefund={refunding.ask} />}
      />
      {recording && <TransferSheet entry={recording} onClose={() => setRecording(undefined)} />}
      <ConfirmSheet
        {...undoing.sheet}
        title={t('transfers.undoQuestion')}
        message={t('transfers.undoHint')}
        confirmLabel={t('transfers.undo')}
      />
      <ConfirmSheet
        {...refunding.sheet}
        title={t('transfers.refund')}
        message={t('transfers.refundHint', { number: orderNumber(refunding.row?.orderId ?? '') })}
        confirmLabel={t('orders.cancel')}
        cancelLabel={t('orders.keep')}
      />
    </FrameWidthContext>
  );
}
