import { otherCurrency, priceText } from '@marketplace/contract/money';
import { useState } from 'react';
import { doubtsAbout, type Doubt } from '../../services/drafts/doubts';
import type { DraftForm } from '../../utils/draftTypes';
import { useAmountNotes } from '../useAmountNotes';
import { useWords } from '../useWords';
import type { DraftFormState } from './useDraftForm';

export type Question = NonNullable<ReturnType<typeof useDoubts>['question']>;

/** Asks about each likely slip in turn, and calls `submit` once the seller has stood by them all. Correcting one returns to its field. */
export function useDoubts({ fields, edit }: DraftFormState, submit: () => void, reveal: (fields: string[]) => void) {
  const { t, language } = useWords();
  const { inBoth } = useAmountNotes();
  const [[doubt, ...later], setDoubts] = useState<Doubt[]>([]);

  function ask(doubts: Doubt[]) {
    setDoubts(doubts);
    if (doubts.length === 0) submit();
  }

  function worded(about: Doubt): { title: string; text: string; keepLabel: string; correctLabel: string; correction?: Partial<DraftForm> } {
    if (about.field === 'title') {
      const { prefix } = about;
      return {
        title: t('selling.doubt.title', { prefix }),
        text: t('selling.doubt.titleText', { title: fields.title }),
        keepLabel: t('selling.doubt.keepTitle'),
        correctLabel: t('selling.doubt.removePrefix', { prefix }),
        correction: { title: fields.title.slice(prefix.length).trim() },
      };
    }
    const { field, minor, currency, fitsOther } = about;
    const meant = field === 'priceMinor' && fitsOther ? otherCurrency(currency) : undefined;
    return {
      title: t(`selling.doubt.${field}`),
      text: t('selling.doubt.amountText', { amount: inBoth(minor, currency) }),
      keepLabel: t('selling.doubt.keepAmount', { amount: priceText(minor, currency, language) }),
      correctLabel: meant ? t('selling.doubt.meant', { amount: priceText(minor, meant, language) }) : t('selling.doubt.change'),
      correction: meant && { currency: meant },
    };
  }

  function questionAbout(about: Doubt) {
    const { correction, ...words } = worded(about);
    function close() {
      setDoubts([]);
      reveal([about.field]);
    }
    function correct() {
      if (correction) void edit(correction);
      close();
    }
    return { ...words, correct, close, keep: () => ask(later) };
  }

  return { question: doubt && questionAbout(doubt), submitOnceSure: () => ask(doubtsAbout(fields)) };
}
