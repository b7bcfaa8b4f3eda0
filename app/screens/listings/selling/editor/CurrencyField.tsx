import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { useWords } from '../../../../hooks/useWords';
import { ChipField } from './ChipField';

export function CurrencyField(props: { value: Currency | undefined; onChange: (currency: Currency) => void }) {
  const { t } = useWords();
  const options = CURRENCY_IDS.map(value => ({ value, label: t(`selling.currency.${value}`) }));
  return <ChipField label={t('selling.field.currency')} hideLabel options={options} {...props} />;
}
