import { LIMITS } from '@marketplace/contract/limits';
import { useEffect, useState } from 'react';
import { useTitleReadingQuery } from '../../../queries/ownListings';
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
  const { data } = useTitleReadingQuery(title, enabled);
  const proposal = enabled && data && proposalFor(form, data, language);
  return proposal ? { labels: proposal.labels, accept: () => edit(proposal.edit) } : null;
}
