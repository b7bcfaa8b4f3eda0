import { priceText } from '@marketplace/contract/money';
import { ScrollView, StyleSheet } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { useReply } from '../../hooks/api/useReply';
import { useRateForm } from '../../hooks/staff/useRateForm';
import { useWords } from '../../hooks/useWords';
import { failedWith } from '../../utils/failure';
import { CONTENT_WIDTH, SPACE } from '../../utils/theme';

export function RateForm() {
  const query = useReply('GET /exchange-rate');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {failedWith(query.error, 'not_found') ? <RatePanel /> : <QueryView query={query}>{rate => <RatePanel {...rate} />}</QueryView>}
    </ScrollView>
  );
}

function RatePanel({ cdfPerUsd }: { cdfPerUsd?: number }) {
  const { t, language } = useWords();
  const form = useRateForm(cdfPerUsd);
  const today = cdfPerUsd && { dollar: priceText(100, 'USD', language), francs: priceText(Math.round(cdfPerUsd) * 100, 'CDF', language) };
  return (
    <Panel title={today ? t('staff.rateNow', today) : t('staff.section.rate')}>
      <AmountField
        label={t('staff.rate')}
        hint={t('staff.rateHint')}
        error={form.error}
        currency="CDF"
        keepsCurrency
        value={form.rate}
        onChange={form.change}
      />
      <Button label={t('common.save')} busy={form.isSaving} onPress={form.save} />
    </Panel>
  );
}

const styles = StyleSheet.create({ page: { maxWidth: CONTENT_WIDTH.narrow, padding: SPACE.md } });
