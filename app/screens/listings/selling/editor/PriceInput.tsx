import { View } from 'react-native';
import { AmountField } from '../../../../components/forms/AmountField';
import type { FieldProps } from '../../../../components/forms/FieldFrame';
import type { AmountName } from '../../../../domain/listings/draftTypes';
import { useWords } from '../../../../hooks/useWords';
import type { PanelProps } from './panelProps';

interface Props extends PanelProps, Pick<FieldProps, 'optional' | 'hint'> {
  name: AmountName;
}

/** One of a draft's amounts. Once there is a price, only its own sign changes the currency: a fee's would change the price unseen. */
export function PriceInput({ editor: { form, amount, edit, typing }, anchor, name, ...field }: Props) {
  const { t } = useWords();
  const fieldName = `${name}Minor` as const;

  return (
    <View ref={anchor(fieldName)}>
      <AmountField
        {...field}
        {...typing(fieldName)}
        label={t(`selling.field.${fieldName}`)}
        currency={form.currency}
        keepsCurrency={name !== 'price' && form.price.trim() !== ''}
        value={amount(name)}
        onChange={({ text, currency }) => edit({ [name]: text, currency })}
      />
    </View>
  );
}
