import { useContext } from 'react';
import { ScreenPlaceContext } from '../../../contexts/screenPlace';
import { anotherColourOf } from '../../../services/listings/colourForms';
import { useGo } from '../../useGo';
import { useWords } from '../../useWords';
import { useBatchPhotos } from './batch/useBatchPhotos';
import type { DraftFormState } from './useDraftForm';
import { useDraftSync } from './useDraftSync';

/**
 * Gives a function that makes a linked draft for each photo chosen, and opens them as a batch. A draft that was never submitted goes with
 * them. They copy its fields, so `reveal` is first given any that it lacks.
 */
export function useAnotherColour({ id, draft, form, blocking, showMissing }: DraftFormState, reveal: (fields: string[]) => void) {
  const { batches } = useDraftSync();
  const { language } = useWords();
  const { isTab } = useContext(ScreenPlaceContext);
  const go = useGo();
  const choosePhotos = useBatchPhotos();

  return async () => {
    const isDraft = (draft?.listing?.state ?? 'draft') === 'draft';
    const lacking = Object.keys(blocking).filter(field => isDraft || field !== 'stock');
    if (lacking.length > 0) {
      showMissing();
      return reveal(lacking);
    }
    const group = form.colourGroup ?? draft?.listing?.id ?? id;
    if (!(await choosePhotos(group, anotherColourOf(form, group, language)))) return;
    if (isDraft) await batches.headColourGroup(id, group);
    (isTab ? go.to : go.replace)('Batch', { id: group });
  };
}
