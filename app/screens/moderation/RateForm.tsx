import { priceText } from '@marketplace/contract/money';
import { ScrollView, StyleSheet } from 'react-native';
import { AmountField } from '../../components/forms/AmountField';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { useRateForm } from '../../hooks/moderation/useRateForm';
import { useWords } from '../../hooks/useWords';
import { useCurrentRateQuery } from '../../queries/moderation';
import { failedWith } from '../../utils/failure';
import { CONTENT_WIDTH, SPACE } from '../../utils/theme';

export function RateForm() {
  const query = useCurrentRateQuery();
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
    <Panel title={today ? t('moderation.rateNow', today) : t('moderation.section.rate')}>
      <AmountField
        label={t('moderation.rate')}
        hint={t('moderation.rateHint')}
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
