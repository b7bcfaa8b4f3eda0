import type { Order } from '@marketplace/contract/api/orders';
import { priceText } from '@marketplace/contract/money';
import { ORDER_SIDES, orderNumber } from '@marketplace/contract/orders/orderStates';
import { AppText } from '../../components/ui/AppText';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { InFrancs } from '../../components/ui/InFrancs';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Touchable } from '../../components/ui/Touchable';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useOrdersQuery } from '../../queries/orders';
import { dateText } from '../../utils/time';
import { LinePhoto } from './LineSummary';
import { OrderPills } from './OrderPills';

function OrderEntry({ order }: { order: Order }) {
  const { t, language } = useWords();
  const go = useGo();
  const [first] = order.lines;
  const count = order.lines.reduce((sum, line) => sum + line.qty, 0);
  return (
    <Touchable role="link" onPress={() => go.to('Order', { id: order.id })}>
      <Panel gap="sm">
        <Row wrap justify="space-between">
          <AppText variant="label">{t('orders.number', { number: orderNumber(order.id) })}</AppText>
          <AppText variant="caption" colour="muted">
            {dateText(order.createdAt)}
          </AppText>
        </Row>
        <Row gap="md" align="flex-start">
          <LinePhoto photo={first?.photo ?? null} />
          <Column gap="xxs" grow>
            <AppText numberOfLines={2}>{first?.title}</AppText>
            <AppText variant="small" colour="muted">
              {t('orders.itemsWith', {
                count,
                name: order.side === 'buyer' ? order.shopName : order.buyerName || t('accounts.formerUser'),
              })}
            </AppText>
            <AppText variant="strong">{priceText(order.totalMinor, order.currency, language)}</AppText>
            <InFrancs minor={order.totalMinor} currency={order.currency} />
          </Column>
        </Row>
        <OrderPills order={order} />
      </Panel>
    </Touchable>
  );
}

export function OrdersScreen() {
  const { t } = useWords();
  const [params, setParams] = useScreenParams('Orders');
  const side = params.side === 'seller' ? 'seller' : 'buyer';
  const orders = useOrdersQuery({ side });

  return (
    <ScreenFrame title={t('orders.title')} scrolls={false}>
      <PagedList
        pages={orders}
        header={
          <ChipTabs
            label={t('orders.title')}
            options={ORDER_SIDES.map(value => ({ value, label: t(`orders.sides.${value}`) }))}
            value={side}
            onChange={chosen => setParams({ side: chosen })}
          />
        }
        empty={{ title: t('orders.none'), hint: t(`orders.noneHint.${side}`) }}
        renderItem={order => <OrderEntry order={order} />}
      />
    </ScreenFrame>
  );
}
