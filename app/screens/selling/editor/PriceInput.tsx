import { CURRENCY_SIGNS, readAmount, writeAmount } from '@marketplace/contract/money';
import { View } from 'react-native';
import type { FieldProps } from '../../../components/FieldFrame';
import { TextField } from '../../../components/TextField';
import { useWords } from '../../../hooks/useWords';
import type { PanelProps } from './panelProps';

interface Props extends PanelProps, Pick<FieldProps, 'optional' | 'hint'> {
  name: 'price' | 'oldPrice' | 'deliveryFee';
}

/** Unlike `AmountField`, it keeps the text in the draft, so that "12,50" outlasts a restart or a change of currency. */
export function PriceInput({ editor, anchor, name, ...field }: Props) {
  const { t, language } = useWords();
  const { form, edit } = editor;
  const fieldName = `${name}Minor` as const;
  const typing = editor.typing(fieldName);

  function tidy() {
    typing.onBlur();
    const reading = readAmount(form[name], form.currency);
    const neat = 'minor' in reading ? writeAmount(reading.minor, language) : form[name];
    if (neat !== form[name]) void edit({ [name]: neat });
  }

  return (
    <View ref={anchor(fieldName)}>
      <TextField
        {...field}
        {...typing}
        label={t(`selling.field.${fieldName}`)}
        inputMode="decimal"
        suffix={CURRENCY_SIGNS[form.currency]}
        value={form[name]}
        onChangeText={text => edit({ [name]: text })}
        onBlur={tidy}
      />
    </View>
  );
}
