import type { WordingTerm } from '@marketplace/contract/api/screening';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useAddTermMutation, useRemoveTermMutation } from '../../queries/terms';
import { failureText, problemText } from '../../utils/failure';
import { useWords } from '../useWords';

export function useTermForm() {
  const { t } = useWords();
  const [text, setText] = useState('');
  const [effect, setEffect] = useState<WordingTerm['effect']>('flag');
  const write = useAddTermMutation({
    showsOwnError: true,
    onSuccess(_term, { body }) {
      setText(typed => (typed === body.text ? '' : typed));
      showToast({ text: t('flags.terms.added'), tone: 'success' });
    },
  });
  return {
    text,
    effect,
    setEffect,
    error: write.error ? (problemText(write.error.fields.text) ?? failureText(write.error)) : undefined,
    isSaving: write.isPending,
    setText(typed: string) {
      if (write.error) write.reset();
      setText(typed);
    },
    add: () => write.mutate({ body: { text, effect } }),
  };
}

/** Removes at once, and offers to undo. */
export function useTermRemoval(): (term: WordingTerm) => void {
  const { t } = useWords();
  const [add, remove] = [useAddTermMutation(), useRemoveTermMutation()];
  return ({ id, text, effect }) => {
    const undo = { label: t('common.undo'), onPress: () => add.mutate({ body: { text, effect } }) };
    remove.mutate({ params: { id } }, { onSuccess: () => showToast({ text: t('flags.terms.removed', { text }), actions: [undo] }) });
  };
}
