import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import { useEffect, useMemo, useState } from 'react';
import { proposalFor } from '../../../services/listings/proposals';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';

const PAUSE_MS = 400;

/** Values that the title suggests, for fields that are still empty. They wait for a pause in the typing. */
export function useTitleProposal({ form, fields, edit }: DraftFormState) {
  const { language } = useWords();
  const [title, setTitle] = useState(fields.title);
  useEffect(() => {
    const timer = setTimeout(setTitle, PAUSE_MS, fields.title);
    return () => clearTimeout(timer);
  }, [fields.title]);

  const reading = useMemo(() => readTitle(title, form.category ?? undefined), [title, form.category]);
  const proposal = proposalFor(form, reading, language);
  return proposal ? { labels: proposal.labels, accept: () => edit(proposal.edit) } : null;
}
