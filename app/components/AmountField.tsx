import { readAmount, writeAmount, type AmountProblem, type Currency } from '@marketplace/contract/money';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWords } from '../hooks/useWords';
import { problemText } from '../utils/failure';
import { TextField, type TextFieldProps } from './TextField';

const SIGNS: Record<Currency, string> = { CDF: 'FC', USD: '$' };

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** In hundredths. */
  value: number | null;
  currency: Currency;
  /** Null for an empty field, and, with its problem, for text that is no amount. */
  onChange: (minor: number | null, problem?: AmountProblem) => void;
}

/** Takes a price as people type it, and writes it neatly when they leave the field. */
export function AmountField({ value, currency, onChange, error, onBlur, ...props }: Props) {
  const { language } = useWords();
  // What was typed stands for as long as it means the value held.
  const [typed, setTyped] = useState<{ text: string; minor: number | null; problem?: AmountProblem; left?: boolean }>();
  const current = typed?.minor === (value || null) ? typed : undefined;

  function read(text: string) {
    const reading = readAmount(text, currency);
    const minor = 'minor' in reading ? reading.minor : null;
    const problem = 'problem' in reading && reading.problem !== 'required' ? reading.problem : undefined;
    setTyped({ text, minor, problem });
    onChange(minor, problem);
  }

  // "12.50" is no amount in francs, but becomes one when the seller switches to dollars.
  const readAgain = useEffectEvent(() => current?.problem && read(current.text));
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => void readAgain(), [currency]);

  return (
    <TextField
      inputMode="decimal"
      suffix={SIGNS[currency]}
      {...props}
      value={current?.text ?? (value === null ? '' : writeAmount(value, language))}
      error={(current?.left || error ? problemText(current?.problem) : undefined) ?? error}
      onChangeText={read}
      onBlur={event => {
        setTyped(current?.problem ? { ...current, left: true } : undefined);
        onBlur?.(event);
      }}
    />
  );
}
