import type { Order } from '@marketplace/contract/api/orders';
import { mdiAlertCircleOutline, mdiCellphoneCheck, mdiTimerSand, mdiWalletOutline } from '@mdi/js';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { IconDisc } from '../../components/ui/IconDisc';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Spinner } from '../../components/ui/Spinner';
import { handoverOf } from '../../domain/orders/handover';
import { lineNames } from '../../domain/orders/orderWords';
import { useCharge, usePaymentWalk, type Walk } from '../../hooks/orders/useCharge';
import { useOnline } from '../../hooks/useOnline';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useWords } from '../../hooks/useWords';
import { MethodChoice } from './MethodChoice';
import { PriceRow } from './Totals';

const STAGE_MARKS = {
  approve: { icon: mdiCellphoneCheck, tone: 'info' },
  slow: { icon: mdiTimerSand, tone: 'warning' },
  unanswered: { icon: mdiTimerSand, tone: 'warning' },
  failed: { icon: mdiAlertCircleOutline, tone: 'danger' },
  notStarted: { icon: mdiAlertCircleOutline, tone: 'danger' },
  gone: { icon: mdiAlertCircleOutline, tone: 'warning' },
  ready: { icon: mdiWalletOutline, tone: 'info' },
} as const;

function OrderPayment({ order, title, walk }: { order: Order; title: string; walk: Walk }) {
  const { hasNext, moveOn } = walk;
  const { t, language } = useWords();
  const online = useOnline();
  const isDemo = useServerInfo()?.demo;
  const { stage, failure, methods, ...charge } = useCharge(order, walk);
  const facts = { operator: t(`orders.methods.${methods.method}`), names: lineNames(charge.goneLines, language) };
  const hint = stage === 'notStarted' ? failure : t(`orders.payment.${stage}Hint`, facts);

  function mainLabel() {
    const units = order.lines.reduce((sum, { qty }) => sum + qty, 0);
    if (stage === 'gone') return t(units > 1 ? 'orders.payment.buyRest' : 'orders.cancel');
    if (methods.method === 'cod' && !order.charging) return t('orders.payment.payCash');
    return t(stage === 'ready' ? 'orders.payment.pay' : 'common.retry');
  }

  // One row, so that the notice of a failure doesn't cover Retry. Several orders are approved one at a time.
  const footer = (stage !== 'approve' || !hasNext) && (
    <Row align="stretch">
      <Button grow compact variant="plain" label={t(hasNext ? 'orders.payment.next' : 'orders.payment.viewOrder')} onPress={moveOn} />
      {stage !== 'approve' && (
        <Button grow label={mainLabel()} busy={charge.isBusy} disabled={!online} onPress={stage === 'gone' ? charge.buyRest : charge.pay} />
      )}
    </Row>
  );

  return (
    <ScreenFrame title={title} width="narrow" footer={footer}>
      <Panel>
        <Column align="center" gap="sm" aria-live="polite">
          <IconDisc {...STAGE_MARKS[stage]} size={64} />
          <AppText variant="title" level={2} centred>
            {t(`orders.payment.${stage}`)}
          </AppText>
          <AppText colour="muted" centred>
            {hint}
          </AppText>
        </Column>
        {stage === 'approve' && <Spinner large />}
        {stage === 'slow' && failure && <Callout tone="danger" text={failure} />}
        <PriceRow label={order.shopName} minor={order.totalMinor} currency={order.currency} strong />
      </Panel>
      {(stage === 'failed' || stage === 'unanswered' || stage === 'notStarted' || stage === 'ready') && (
        <Panel gap="xs">
          <TextField
            label={t('orders.payment.payer')}
            inputMode="tel"
            autoComplete="tel"
            value={charge.phone}
            onChangeText={charge.editPhone}
            error={charge.phoneError}
          />
          <MethodChoice {...methods} handover={handoverOf(order)} />
        </Panel>
      )}
      {isDemo && <Callout tone="neutral" text={t('orders.payment.demoHint')} />}
    </ScreenFrame>
  );
}

export function PaymentScreen() {
  const { t } = useWords();
  const { query, previous, step, count, moveOn } = usePaymentWalk();
  const title = count > 1 ? t('orders.payment.step', { step, count }) : t('orders.payment.title');
  const walk = { previous: previous?.data, hasNext: step < count, moveOn };
  if (query.data && (!previous || previous.data)) return <OrderPayment key={query.data.id} order={query.data} title={title} walk={walk} />;
  return (
    <ScreenFrame title={title} width="narrow">
      <QueryView query={(query.data && previous) ?? query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
