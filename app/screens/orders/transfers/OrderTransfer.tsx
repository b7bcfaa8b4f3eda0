import type { Order } from '@marketplace/contract/api/orders';
import type { Transfer } from '@marketplace/contract/api/transfers';
import { LIMITS } from '@marketplace/contract/limits';
import { priceText } from '@marketplace/contract/money';
import { mayMoveTransfer, type TransferMove } from '@marketplace/contract/orders/transferStates';
import { phoneText } from '@marketplace/contract/phone';
import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { InFrancs } from '../../../components/ui/InFrancs';
import { Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { useRefundForm } from '../../../hooks/orders/useTransferForms';
import { useOnline } from '../../../hooks/useOnline';
import { useWords } from '../../../hooks/useWords';
import { useMoveTransferMutation } from '../../../queries/transfers';
import { EntrySheet } from '../../business/FormParts';
import { ReferenceField, TransferHeading } from './TransferParts';

const BUTTONS: [TransferMove, 'tonal' | 'plain'][] = [
  ['sent', 'tonal'],
  ['received', 'tonal'],
  ['missing', 'plain'],
  ['due', 'plain'],
];

function useHint(order: Order, { sender, payee, state, phone, amountMinor, currency }: Transfer): string | undefined {
  const { t, language } = useWords();
  const { side } = order;
  const facts = {
    name: side === 'buyer' ? order.shopName : order.buyerName || t('accounts.formerUser'),
    amount: priceText(amountMinor, currency, language),
    number: phoneText(phone ?? ''),
    days: LIMITS.payoutAfterDeliveryDays,
  };
  if (state === 'received') return undefined;
  if (sender === 'seller') return t(`transfers.bySeller.${side}.${state === 'sent' || state === 'missing' ? state : 'due'}`, facts);
  return side === payee ? t(`transfers.bySite.${state === 'disputed' ? 'held' : state}`, facts) : t('transfers.siteRefunds');
}

function RefundSheet({ transfer, onClose }: { transfer: Transfer; onClose: () => void }) {
  const { t } = useWords();
  const form = useRefundForm(transfer, onClose);
  return (
    <EntrySheet form={form} title={t('transfers.move.sent')} onClose={onClose}>
      <AppText colour="muted">{t('transfers.recordsOnly')}</AppText>
      <ReferenceField form={form} optional />
    </EntrySheet>
  );
}

/** A refund, or the seller's money from the site, with what this side can say of it. */
export function OrderTransfer({ order, transfer }: { order: Order; transfer: Transfer }) {
  const { t } = useWords();
  const online = useOnline();
  const [isRecording, setRecording] = useState(false);
  const moving = useMoveTransferMutation();
  const hint = useHint(order, transfer);
  const buttons = BUTTONS.filter(([move]) => mayMoveTransfer(transfer, order.side, move, order.status));
  const press = (state: TransferMove) =>
    state === 'sent' ? setRecording(true) : moving.mutate({ params: { id: order.id, transferId: transfer.id }, body: { state } });

  return (
    <Panel gap="sm">
      <TransferHeading title={t(`transfers.to.${transfer.payee}`)} transfer={transfer} />
      <InFrancs minor={transfer.amountMinor} currency={transfer.currency} />
      {hint && (
        <AppText variant="small" colour="muted">
          {hint}
        </AppText>
      )}
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map(([move, variant]) => (
            <Button
              key={move}
              compact
              variant={variant}
              label={t(`transfers.move.${move}`)}
              busy={moving.isPending && moving.variables.body.state === move}
              disabled={!online}
              onPress={() => press(move)}
            />
          ))}
        </Row>
      )}
      {isRecording && <RefundSheet transfer={transfer} onClose={() => setRecording(false)} />}
    </Panel>
  );
}
