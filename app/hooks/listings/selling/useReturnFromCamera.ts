import { serverNow } from '@marketplace/contract/clock';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { CAMERA_VISIT_MS } from '../../../services/media/photoSources';
import { useGo } from '../../useGo';
import { useDraftSync } from './useDraftSync';

/** An app that Android ended behind the camera starts again at Home. This takes the seller back to their draft. */
export function useReturnFromCamera(): void {
  const draftSync = useDraftSync();
  const go = useGo();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    void draftSync.started.then(() => {
      const { drafts, sellTabId } = draftSync.store.getState();
      const left = Object.values(drafts).find(draft => draft.awaitingCamera && serverNow() - draft.editedAt < CAMERA_VISIT_MS);
      if (left?.id === sellTabId) go.to('Sell');
      else if (left) go.to('EditListing', { id: left.id });
    });
  }, [draftSync, go]);
}
