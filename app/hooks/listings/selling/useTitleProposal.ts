import { LIMITS } from '@marketplace/contract/limits';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiQuery } from '../../../queries/useApiQuery';
import { proposalFor } from '../../../services/listings/proposals';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';

const PAUSE_MS = 400;

/** Values that the server suggests from the title, for fields that are still empty. Offline there are none. */
export function useTitleProposal({ form, fields, edit }: DraftFormState) {
  const { language } = useWords();
  const [title, setTitle] = useState(fields.title);
  useEffect(() => {
    const timer = setTimeout(setTitle, PAUSE_MS, fields.title);
    return () => clearTimeout(timer);
  }, [fields.title]);

  const enabled = title.length >= LIMITS.titleMin;
  const { data } = useApiQuery('GET /suggestions/listing', {
    query: { title },
    enabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  const proposal = enabled && data && proposalFor(form, data, language);
  return proposal ? { labels: proposal.labels, accept: () => edit(proposal.edit) } : null;
}
