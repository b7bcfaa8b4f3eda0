import { mdiCartOutline } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { blockageText } from '../../domain/orders/orderWords';
import { useFreshCart } from '../../hooks/orders/useCart';
import { useGo } from '../../hooks/useGo';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { CartGroups } from './CartGroups';
import { CartTotal } from './Totals';

export function CartScreen() {
  const { t, language } = useWords();
  const go = useGo();
  const online = useOnline();
  const { query, isEmpty, isBlocked, isChanging } = useFreshCart();

  const footer = query.data && !isEmpty && (
    <>
      {isBlocked ? (
        <AppText variant="small" colour="danger">
          {blockageText(query.data, language)}
        </AppText>
      ) : (
        <CartTotal totals={query.data.totals} />
      )}
      <Button label={t('orders.cart.checkout')} disabled={isBlocked || !online || isChanging} onPress={() => go.to('Checkout')} />
    </>
  );

  return (
    <ScreenFrame
      title={t('common.tabs.Cart')}
      actions={<Button variant="plain" compact label={t('orders.title')} onPress={() => go.to('Orders')} />}
      footer={footer}
    >
      <QueryView query={query}>
        {({ groups }) =>
          isEmpty ? (
            <EmptyState
              icon={mdiCartOutline}
              title={t('orders.cart.empty')}
              hint={t('orders.cart.emptyHint')}
              action={{ label: t('orders.cart.browse'), onPress: () => go.to('Home') }}
            />
          ) : (
            <CartGroups groups={groups} editable />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
