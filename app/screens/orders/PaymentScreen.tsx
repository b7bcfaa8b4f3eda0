import type { Order } from '@marketplace/contract/api/orders';
import { priceText } from '@marketplace/contract/money';
import { mdiAlertCircleOutline, mdiCellphoneCheck, mdiTimerSand } from '@mdi/js';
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
import { useCharge, usePaymentWalk } from '../../hooks/orders/useCharge';
import { useOnline } from '../../hooks/useOnline';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useWords } from '../../hooks/useWords';
import { MethodChoice } from './MethodChoice';
import { AmountRow } from './Totals';

const STAGE_MARKS = {
  approve: { icon: mdiCellphoneCheck, tone: 'info' },
  slow: { icon: mdiTimerSand, tone: 'warning' },
  failed: { icon: mdiAlertCircleOutline, tone: 'danger' },
  notStarted: { icon: mdiAlertCircleOutline, tone: 'danger' },
} as const;

interface Props {
  order: Order;
  title: string;
  hasNext: boolean;
  moveOn: () => void;
}

function OrderPayment({ order, title, hasNext, moveOn }: Props) {
  const { t, language } = useWords();
  const online = useOnline();
  const isDemo = useServerInfo()?.demo;
  const { stage, failure, operators, ...charge } = useCharge(order, moveOn);
  const hint = stage === 'notStarted' ? failure : t(`orders.payment.${stage}Hint`, { operator: t(`orders.methods.${operators.method}`) });

  // One row, so that the notice of a failure doesn't cover Retry. Several orders are approved one at a time.
  const footer = (stage !== 'approve' || !hasNext) && (
    <Row align="stretch">
      <Button grow compact variant="plain" label={t(hasNext ? 'orders.payment.next' : 'orders.payment.viewOrder')} onPress={moveOn} />
      {stage !== 'approve' && <Button grow label={t('common.retry')} disabled={!online} onPress={charge.pay} />}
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
        <AmountRow label={order.shopName} amount={priceText(order.totalMinor, order.currency, language)} strong />
      </Panel>
      {(stage === 'failed' || stage === 'notStarted') && (
        <Panel gap="xs">
          <TextField
            label={t('orders.payment.payer')}
            inputMode="tel"
            autoComplete="tel"
            value={charge.phone}
            onChangeText={charge.editPhone}
            error={charge.phoneError}
          />
          <MethodChoice {...operators} />
        </Panel>
      )}
      {isDemo && <Callout tone="neutral" text={t('orders.payment.demoHint')} />}
    </ScreenFrame>
  );
}

export function PaymentScreen() {
  const { t } = useWords();
  const { query, step, count, moveOn } = usePaymentWalk();
  const title = count > 1 ? t('orders.payment.step', { step, count }) : t('orders.payment.title');
  if (query.data) return <OrderPayment key={query.data.id} order={query.data} title={title} hasNext={step < count} moveOn={moveOn} />;
  return (
    <ScreenFrame title={title} width="narrow">
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
