import type { LedgerEntry } from '@marketplace/contract/api/transfers';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { isUndecided, mayMoveTransfer } from '@marketplace/contract/orders/transferStates';
import { phoneText } from '@marketplace/contract/phone';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { joined } from '../../domain/business/businessWords';
import { useTransferForm } from '../../hooks/orders/useTransferForms';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { dateText } from '../../utils/time';
import { EntrySheet } from '../business/FormParts';
import { ReferenceField, TransferHeading } from '../orders/transfers/TransferParts';

function Payee({ entry }: { entry: LedgerEntry }) {
  const { t } = useWords();
  const name = entry.payee === 'seller' ? entry.shopName : entry.buyerName || t('accounts.formerUser');
  return (
    <Column gap="xs">
      <TransferHeading title={t(`transfers.payee.${entry.payee}`, { name })} transfer={entry} />
      {entry.phone && <AppText selectable>{phoneText(entry.phone)}</AppText>}
      {entry.payee === 'seller' && entry.shopSuspended && <Callout tone="warning" text={t('transfers.shopSuspended')} />}
    </Column>
  );
}

export function TransferSheet({ entry, onClose }: { entry: LedgerEntry; onClose: () => void }) {
  const { t } = useWords();
  const form = useTransferForm(entry, onClose);
  return (
    <EntrySheet form={form} title={t('transfers.record')} onClose={onClose}>
      <Payee entry={entry} />
      <AppText colour="muted">{t('transfers.recordsOnly')}</AppText>
      <ReferenceField form={form} />
    </EntrySheet>
  );
}

type Props = { entry: LedgerEntry } & Record<'onRecord' | 'onUndo' | 'onRefund', (entry: LedgerEntry) => void>;

export function LedgerCard({ entry, onRecord, onUndo, onRefund }: Props) {
  const { t } = useWords();
  const go = useGo();
  const { orderStatus, recordedBy, voidedReferences } = entry;
  const facts = [
    joined(t('orders.number', { number: orderNumber(entry.orderId) }), t(`orders.status.${orderStatus}`)),
    joined(t(`orders.methods.${entry.operator}`), dateText(entry.collectedAt), entry.receipt ?? entry.id),
    recordedBy && t('transfers.recordedBy', { name: recordedBy }),
    voidedReferences.length > 0 && t('transfers.voided', { references: voidedReferences.join(', ') }),
  ];
  return (
    <Panel gap="sm">
      <Payee entry={entry} />
      <AppText variant="small" colour="muted" selectable>
        {facts.filter(Boolean).join('\n')}
      </AppText>
      <Row wrap>
        {mayMoveTransfer(entry, 'site', 'sent', orderStatus) && (
          <Button compact variant="tonal" label={t('transfers.record')} onPress={() => onRecord(entry)} />
        )}
        {mayMoveTransfer(entry, 'site', 'due', orderStatus) && (
          <Button compact variant="plain" label={t('transfers.undo')} onPress={() => onUndo(entry)} />
        )}
        {isUndecided(entry) && <Button compact variant="dangerPlain" label={t('transfers.refund')} onPress={() => onRefund(entry)} />}
        <Button
          compact
          variant="plain"
          label={t('transfers.viewShop')}
          onPress={() => go.to('Moderation', { section: 'shops', id: entry.shopId })}
        />
      </Row>
    </Panel>
  );
}
