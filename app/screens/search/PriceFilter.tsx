import { CURRENCY_IDS } from '@marketplace/contract/money';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/forms/AmountField';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { usePriceFilter } from '../../hooks/search/usePriceFilter';
import type { Results } from '../../hooks/search/useResults';
import { useWords } from '../../hooks/useWords';
import type { TypedAmount } from '../../utils/typedAmount';

export function PriceFilter({ results }: { results: Results }) {
  const { t } = useWords();
  const { range, isCrossed, edit, applyNow } = usePriceFilter(results);

  const bound = (name: 'minPrice' | 'maxPrice') => ({
    currency: range.currency,
    value: range[name],
    onChange: (amount: TypedAmount) => edit({ [name]: amount, currency: amount.currency }),
    onBlur: applyNow,
    style: styles.bound,
  });

  return (
    <>
      <ChipRow>
        {CURRENCY_IDS.map(id => (
          <Chip key={id} label={t(`search.filters.${id}`)} selected={id === range.currency} onPress={() => edit({ currency: id })} />
        ))}
      </ChipRow>
      <Row align="flex-start" wrap>
        <AmountField label={t('search.filters.min')} {...bound('minPrice')} />
        <AmountField label={t('search.filters.max')} {...bound('maxPrice')} error={isCrossed ? t('search.filters.crossed') : undefined} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bound: { flexGrow: 1, flexBasis: 110 } });
