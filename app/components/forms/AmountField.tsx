import { CURRENCY_SIGNS, otherCurrency, readAmount, readSign, type Currency } from '@marketplace/contract/money';
import { useState } from 'react';
import { useAmountNotes } from '../../hooks/useAmountNotes';
import { useWords } from '../../hooks/useWords';
import { problemText } from '../../utils/failure';
import { minorIn, textIn, typedAmount, type TypedAmount } from '../../utils/typedAmount';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: TypedAmount;
  /** The form's. */
  currency: Currency;
  /** For where the currency is not this field's to choose: a sign of the other one is then an error. */
  keepsCurrency?: boolean;
  /** A typed sign, as in "25$", gives the amount that currency, which the form then takes as its own. */
  onChange: (amount: TypedAmount) => void;
}

/** Takes a price as people type it, shows dollars in francs too, and writes it neatly when they leave the field. */
export function AmountField({ value, currency, keepsCurrency, onChange, hint, error, onBlur, ...props }: Props) {
  const { language } = useWords();
  const { converted, askToRetype } = useAmountNotes();
  // No error is shown while typing, since "25 0" may be the start of "25 000".
  const [isTyping, setTyping] = useState(false);
  const text = textIn(value, currency);
  const minor = minorIn(value, currency);
  const setAsideNote = text === value.text ? undefined : askToRetype('setAside', value);
  const inFrancs = minor && currency === 'USD' && converted(minor, currency);

  function ownError(): string | undefined {
    const reading = readAmount(text, currency);
    if ('minor' in reading || reading.problem === 'required') return undefined;
    const inOther = reading.problem === 'amount_currency' && askToRetype('otherSign', { text, currency: otherCurrency(currency) });
    return inOther || problemText(reading.problem);
  }

  return (
    <TextField
      inputMode="decimal"
      suffix={CURRENCY_SIGNS[currency]}
      {...props}
      value={text}
      hint={setAsideNote ?? [inFrancs, hint].filter(Boolean).join(' · ')}
      error={error ? (setAsideNote ?? ownError() ?? error) : isTyping ? undefined : ownError()}
      onChangeText={typed => {
        setTyping(true);
        onChange({ text: typed, currency: (!keepsCurrency && readSign(typed)?.currency) || currency });
      }}
      onBlur={event => {
        setTyping(false);
        const neat = typedAmount(minor, currency, language);
        if (minor && neat.text !== text) onChange(neat);
        onBlur?.(event);
      }}
    />
  );
}
