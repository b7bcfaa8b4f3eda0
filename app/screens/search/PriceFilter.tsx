import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Chip, ChipRow } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { useAfterTyping } from '../../hooks/browse/useAfterTyping';
import type { Results } from '../../hooks/browse/useResults';
import { useWords } from '../../hooks/useWords';

type Range = { minPrice?: string; maxPrice?: string; currency: Currency };

const isCrossed = ({ minPrice, maxPrice }: Range) => Number(minPrice) > Number(maxPrice);

export function PriceFilter({ results: { filters, change } }: { results: Results }) {
  const { t } = useWords();
  const { minPrice, maxPrice, currency } = filters;
  const inForce = [minPrice, maxPrice, currency].join();
  const [range, setRange] = useState({ minPrice, maxPrice, currency: currency ?? 'CDF', inForce });
  if (range.inForce !== inForce) setRange({ minPrice, maxPrice, currency: currency ?? range.currency, inForce });

  const applySoon = useAfterTyping((typed: Range) => {
    if (!isCrossed(typed)) change({ minPrice: typed.minPrice, maxPrice: typed.maxPrice, currency: typed.currency });
  });

  function edit(part: Partial<Range>) {
    setRange({ ...range, ...part });
    applySoon({ ...range, ...part });
  }

  const bound = (name: 'minPrice' | 'maxPrice') => ({
    currency: range.currency,
    value: range[name] ? Number(range[name]) : null,
    onChange: (minor: number | null) => edit({ [name]: minor?.toString() }),
    onBlur: () => applySoon.flush(),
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
        <AmountField
          label={t('browse.filters.max')}
          {...bound('maxPrice')}
          error={isCrossed(range) ? t('browse.filters.crossed') : undefined}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bound: { flexGrow: 1, flexBasis: 110 } });
