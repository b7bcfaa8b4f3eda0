import { LIMITS } from '@marketplace/contract/limits';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { phoneText } from '@marketplace/contract/phone';
import { mdiBankTransferOut } from '@mdi/js';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Touchable } from '../../../components/ui/Touchable';
import { useUser } from '../../../hooks/accounts/useUser';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { usePayoutsQuery } from '../../../queries/transfers';
import { forSellers } from '../../business/forSellers';
import { TransferHeading, TransferTotals } from './TransferParts';

export const PayoutsScreen = forSellers(function Payouts() {
  const { t } = useWords();
  const go = useGo();
  const pages = usePayoutsQuery();
  const hint = t('transfers.payoutsHint', { number: phoneText(useUser()?.phone ?? ''), days: LIMITS.payoutAfterDeliveryDays });
  const totals = pages.firstPage?.totals;
  const header = totals?.length ? (
    <Column gap="sm">
      <TransferTotals
        totals={totals}
        rows={[
          ['heldMinor', t('transfers.state.held')],
          ['dueToSellersMinor', t('transfers.dueToYou')],
          ['sentMinor', t('transfers.state.sent')],
        ]}
      />
      <Callout text={hint} />
    </Column>
  ) : undefined;

  return (
    <ScreenFrame title={t('transfers.payouts')} scrolls={false}>
      <PagedList
        pages={pages}
        header={header}
        empty={{ icon: mdiBankTransferOut, title: t('transfers.noPayouts'), hint }}
        renderItem={transfer => (
          <Touchable onPress={() => go.to('Order', { id: transfer.orderId })}>
            <Panel>
              <TransferHeading title={t('orders.number', { number: orderNumber(transfer.orderId) })} transfer={transfer} />
            </Panel>
          </Touchable>
        )}
      />
    </ScreenFrame>
  );
});
