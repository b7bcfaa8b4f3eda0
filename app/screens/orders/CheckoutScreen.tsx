import { mdiCartOutline } from '@mdi/js';
import { CityPicker } from '../../components/forms/CityPicker';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { blockageText } from '../../domain/orders/orderWords';
import { useCheckoutForm } from '../../hooks/orders/useCheckoutForm';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { problemText } from '../../utils/failure';
import { CartGroups } from './CartGroups';
import { MethodChoice } from './MethodChoice';
import { OrderLimitNotice } from './OrderLimitNotice';
import { CartTotal } from './Totals';

export function CheckoutScreen() {
  const { t, language } = useWords();
  const go = useGo();
  const { query, details, problems, edit, scrollRef, handover, ...form } = useCheckoutForm();

  const footer = query.data && !form.isEmpty && (
    <>
      {(form.failure || form.isBlocked) && (
        <Callout tone="danger" text={form.isBlocked ? blockageText(query.data, language) : form.failure} />
      )}
      {form.isBlocked || form.isOverLimit ? (
        <Button label={t('orders.checkout.backToCart')} onPress={() => go.to('Cart')} />
      ) : (
        <>
          <CartTotal totals={query.data.totals} />
          <Button label={t('orders.checkout.place')} busy={form.isPlacing} disabled={!form.canPlace} onPress={form.place} />
        </>
      )}
    </>
  );

  const nothingToOrder = form.isPlacing ? (
    <SkeletonRows />
  ) : form.isUnanswered ? (
    <EmptyState
      tone="warning"
      title={t('orders.checkout.unanswered')}
      hint={t('orders.checkout.unansweredHint')}
      action={{ label: t('orders.checkout.check'), onPress: form.askAgain }}
    />
  ) : (
    <EmptyState
      icon={mdiCartOutline}
      title={t('errors.refusal.cart_empty')}
      hint={t('orders.checkout.emptyHint')}
      action={{ label: t('orders.title'), onPress: () => go.replace('Orders') }}
    />
  );

  return (
    <ScreenFrame title={t('orders.cart.checkout')} footer={footer} scrollRef={scrollRef}>
      <QueryView query={query}>
        {({ groups }) =>
          form.isEmpty ? (
            nothingToOrder
          ) : (
            <>
              {form.isOverLimit && <OrderLimitNotice groups={form.toOrder} />}
              <Panel title={t(form.needsAddress ? 'orders.delivery' : 'listings.delivery.collection')}>
                {form.needsAddress && (
                  <TextField
                    label={t('orders.checkout.address')}
                    hint={t('orders.checkout.addressHint')}
                    autoComplete="street-address"
                    multiline
                    value={details.address}
                    onChangeText={edit('address')}
                    error={problemText(problems.address)}
                  />
                )}
                <CityPicker value={details.city} onChange={edit('city')} error={problemText(problems.city)} />
                <TextField
                  label={t('orders.checkout.phone')}
                  hint={t(form.methods.method === 'cod' ? 'orders.checkout.phoneHint' : 'orders.checkout.payerHint', handover)}
                  inputMode="tel"
                  autoComplete="tel"
                  value={details.phone}
                  onChangeText={edit('phone')}
                  error={problemText(problems.phone)}
                />
              </Panel>
              <Panel title={t('orders.checkout.method')} gap="xs">
                <MethodChoice {...form.methods} handover={handover} />
              </Panel>
              {form.toOrder.length > 1 && <Callout text={t('orders.checkout.split', { count: form.toOrder.length, ...handover })} />}
              <CartGroups groups={groups} />
            </>
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
