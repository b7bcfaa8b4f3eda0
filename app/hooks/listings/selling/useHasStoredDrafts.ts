import { useEffect, useState } from 'react';
import { storedDraftIds } from '../../../repositories/drafts';
import { log } from '../../../utils/log';
import { useUser } from '../../accounts/useUser';

export function useHasStoredDrafts(): boolean {
  const userId = useUser()?.id;
  const [foundFor, setFoundFor] = useState<string>();
  useEffect(() => void storedDraftIds().then(ids => setFoundFor(ids.length > 0 ? userId : undefined), log.warn), [userId]);
  return userId !== undefined && foundFor === userId;
}
