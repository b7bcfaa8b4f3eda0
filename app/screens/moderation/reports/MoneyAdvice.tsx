import { mdiCashRefund } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { useWords } from '../../../hooks/useWords';

/** What to do after paying a scammer. */
export function MoneyAdvice() {
  const { t } = useWords();
  return (
    <Callout tone="warning" icon={mdiCashRefund} title={t('reports.money.title')} text={t('reports.money.operator')}>
      <AppText variant="small">{t('reports.money.proof')}</AppText>
      <AppText variant="small">{t('reports.money.stop')}</AppText>
    </Callout>
  );
}
