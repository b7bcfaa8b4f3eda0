import type { Totals } from '@marketplace/contract/business/bookkeeping';
import { CURRENCY_IDS, priceText } from '@marketplace/contract/money';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { useWords } from '../../hooks/useWords';

// Any larger, and a total in millions breaks in the middle on a small phone.
const LARGEST_SCALE = 1.5;

/** Francs and dollars side by side, never added together. */
export function CurrencyTotals({ title, totals, hint }: { title: string; totals: Totals; hint?: string }) {
  const { language } = useWords();
  return (
    <Panel title={title} gap="sm">
      <Row gap="md" wrap>
        {CURRENCY_IDS.map(currency => (
          <AppText
            key={currency}
            variant="display"
            maxFontSizeMultiplier={LARGEST_SCALE}
            colour={totals[currency] ? 'text' : 'muted'}
            style={styles.amount}
          >
            {priceText(totals[currency] ?? 0, currency, language)}
          </AppText>
        ))}
      </Row>
      {hint && (
        <AppText variant="small" colour="muted">
          {hint}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: '47%', flexShrink: 1 } });
