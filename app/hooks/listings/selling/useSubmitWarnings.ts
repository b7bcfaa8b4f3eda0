import { otherCurrency, priceText } from '@marketplace/contract/money';
import { useState } from 'react';
import type { DraftForm } from '../../../domain/listings/draftTypes';
import { submitWarningsFor, type SubmitWarning } from '../../../services/listings/submitWarnings';
import { useAmountNotes } from '../../useAmountNotes';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';

export type Question = NonNullable<ReturnType<typeof useSubmitWarnings>['question']>;

/**
 * Asks about each likely mistake in turn, and calls `submit` once the seller has confirmed them all. Correcting one returns to its field.
 */
export function useSubmitWarnings({ fields, edit }: DraftFormState, submit: () => void, reveal: (fields: string[]) => void) {
  const { t, language } = useWords();
  const { inBoth } = useAmountNotes();
  const [[warning, ...later], setWarnings] = useState<SubmitWarning[]>([]);

  function ask(warnings: SubmitWarning[]) {
    setWarnings(warnings);
    if (warnings.length === 0) submit();
  }

  function worded(about: SubmitWarning): {
    title: string;
    text: string;
    keepLabel: string;
    correctLabel: string;
    correction?: Partial<DraftForm>;
  } {
    if (about.field === 'title') {
      const { prefix } = about;
      return {
        title: t('selling.submitWarning.title', { prefix }),
        text: t('selling.submitWarning.titleText', { title: fields.title }),
        keepLabel: t('selling.submitWarning.keepTitle'),
        correctLabel: t('selling.submitWarning.removePrefix', { prefix }),
        correction: { title: fields.title.slice(prefix.length).trim() },
      };
    }
    const { field, minor, currency, fitsOther } = about;
    const meant = field === 'priceMinor' && fitsOther ? otherCurrency(currency) : undefined;
    return {
      title: t(`selling.submitWarning.${field}`),
      text: t('selling.submitWarning.amountText', { amount: inBoth(minor, currency) }),
      keepLabel: t('selling.submitWarning.keepAmount', { amount: priceText(minor, currency, language) }),
      correctLabel: meant
        ? t('selling.submitWarning.meant', { amount: priceText(minor, meant, language) })
        : t('selling.submitWarning.change'),
      correction: meant && { currency: meant },
    };
  }

  function questionAbout(about: SubmitWarning) {
    const { correction, ...words } = worded(about);
    function close() {
      setWarnings([]);
      reveal([about.field]);
    }
    function correct() {
      if (correction) void edit(correction);
      close();
    }
    return { ...words, correct, close, keep: () => ask(later) };
  }

  return { question: warning && questionAbout(warning), submitOnceSure: () => ask(submitWarningsFor(fields)) };
}
