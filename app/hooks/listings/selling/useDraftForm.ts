import type { FieldProblems } from '@marketplace/contract/errors';
import { numberText } from '@marketplace/contract/formats';
import { LIMITS } from '@marketplace/contract/limits';
import { useMemo, useState } from 'react';
import type { AmountName, DraftForm } from '../../../domain/listings/draftTypes';
import { withoutEndedDiscount } from '../../../services/listings/edits';
import { amountOf, readForm } from '../../../services/listings/form';
import { problemText } from '../../../utils/failure';
import { useNow } from '../../useNow';
import { useWords } from '../../useWords';
import { useBlankForm } from './useBlankForm';
import { useDraftSync, useDraftStore } from './useDraftSync';

export type DraftFormState = ReturnType<typeof useDraftForm>;
type Edit = Partial<DraftForm> | ((form: DraftForm) => Partial<DraftForm>);

/** A draft's fields and their errors. Until its first edit there is no draft, only the seller's defaults. */
export function useDraftForm(id: string, isChecked = false) {
  const draftSync = useDraftSync();
  const { t, language } = useWords();
  const draft = useDraftStore(state => state.drafts[id]);
  const { blank } = useBlankForm(!draft);
  const now = useNow();
  const stored = draft?.form ?? blank;
  const form = useMemo(() => withoutEndedDiscount(stored, now), [stored, now]);
  const { staysSold, unitsSold } = draft?.listing ?? {};
  const reading = useMemo(() => readForm(form, staysSold), [form, staysSold]);
  const [typingIn, setTypingIn] = useState<string>();
  const [wasChecked, setChecked] = useState(false);
  const showsMissing = isChecked || wasChecked;

  const blocking: FieldProblems = { ...reading.missing, ...reading.problems };

  function errorAt(field: string): string | undefined {
    const problem = (showsMissing ? blocking : reading.problems)[field];
    // No error is shown while typing, since "25 0" may be the start of "25 000".
    if (!problem || (field === typingIn && problem !== 'too_long' && !showsMissing)) return undefined;
    if (field === 'photos') return t('selling.problem.photos');
    if (field === 'title' && problem !== 'bad_characters')
      return t('selling.problem.title', { min: LIMITS.titleMin, max: LIMITS.titleMax });
    if (field === 'stock' && form.stock === '0' && unitsSold) return t('selling.problem.soldOut');
    if (field === 'stock') return t('selling.problem.stock', { max: numberText(LIMITS.stockMax, language) });
    return problemText(problem);
  }

  return {
    id,
    draft,
    form,
    fields: reading.fields,
    amount: (name: AmountName) => amountOf(form, name),
    now,
    /** Set when a discount has ended, so that the price field shows the old price. The stored draft is updated at the next edit. */
    endedDiscount: form.price === stored.price ? undefined : readForm(stored).fields,
    blocking,
    errorAt,
    showMissing: () => setChecked(true),
    edit: (edit: Edit) => draftSync.edit(id, blank, typeof edit === 'function' ? edit : () => edit),
    /** For a text field: its error, which waits while the seller types there. */
    typing: (field: string) => ({ error: errorAt(field), onFocus: () => setTypingIn(field), onBlur: () => setTypingIn(undefined) }),
  };
}
