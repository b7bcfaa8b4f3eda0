import { priceText } from '@marketplace/contract/money';
import { mdiCashMultiple, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { joined, payerOf } from '../../../domain/business/businessWords';
import { useWords } from '../../../hooks/useWords';
import { usePaymentsQuery } from '../../../queries/payments';
import { dateText } from '../../../utils/time';
import { EntryCard } from '../EntryCard';
import { forSellers } from '../forSellers';
import { VoidPill } from './InvoicePill';
import { PaymentSheets, type PaymentShown } from './PaymentSheets';

export const ReceiptsScreen = forSellers(function Receipts() {
  const { t, language } = useWords();
  const [shown, show] = useState<PaymentShown>();
  const pages = usePaymentsQuery();
  const add = <Button icon={mdiPlus} label={t('business.payments.record')} onPress={() => show('new')} />;
  return (
    <ScreenFrame title={t('business.payments.title')} scrolls={false} footer={add}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiCashMultiple, title: t('business.payments.none'), hint: t('business.payments.noneHint') }}
        renderItem={payment => (
          <EntryCard
            title={payerOf(payment) ?? payment.note ?? t('business.payments.payment')}
            amount={priceText(payment.amountMinor, payment.currency, language)}
            caption={joined(payment.receiptNo, t(`business.payments.methods.${payment.method}`), dateText(payment.at))}
            mark={payment.voided && <VoidPill />}
            onPress={() => show(payment)}
          />
        )}
      />
      <PaymentSheets shown={shown} show={show} />
    </ScreenFrame>
  );
});
