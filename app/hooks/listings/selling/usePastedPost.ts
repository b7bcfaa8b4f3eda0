import { LIMITS } from '@marketplace/contract/limits';
import { characterCount } from '@marketplace/contract/text';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useMemo, useState } from 'react';
import { postProposalFor } from '../../../services/listings/proposals';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';

/** A post's text, which starts as the clipboard's, and what it would add to the draft. */
export function usePastedPost({ form }: DraftFormState) {
  const { language } = useWords();
  const [text, setText] = useState('');
  // A browser may keep the clipboard to itself. The seller then pastes into the field.
  useEffect(
    () =>
      void getStringAsync().then(
        copied => setText(typed => typed || copied),
        () => {}
      ),
    []
  );

  const isTooLong = characterCount(text) > LIMITS.postMax;
  const proposal = useMemo(() => (isTooLong ? null : postProposalFor(form, text, language)), [form, text, language, isTooLong]);
  return { text, setText, isTooLong, proposal };
}
