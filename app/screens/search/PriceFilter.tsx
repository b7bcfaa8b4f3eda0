import { CURRENCY_IDS } from '@marketplace/contract/money';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Chip, ChipRow } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { usePriceFilter } from '../../hooks/browse/usePriceFilter';
import type { Results } from '../../hooks/browse/useResults';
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
          <Chip key={id} label={t(`browse.filters.${id}`)} selected={id === range.currency} onPress={() => edit({ currency: id })} />
        ))}
      </ChipRow>
      <Row align="flex-start" wrap>
        <AmountField label={t('browse.filters.min')} {...bound('minPrice')} />
        <AmountField label={t('browse.filters.max')} {...bound('maxPrice')} error={isCrossed ? t('browse.filters.crossed') : undefined} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bound: { flexGrow: 1, flexBasis: 110 } });
