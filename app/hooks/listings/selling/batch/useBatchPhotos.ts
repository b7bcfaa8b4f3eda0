import { LIMITS } from '@marketplace/contract/limits';
import { Linking } from 'react-native';
import { showToast } from '../../../../contexts/toasts';
import type { DraftForm } from '../../../../domain/listings/draftTypes';
import { pickPhotos } from '../../../../services/media/pickPhotos';
import { log } from '../../../../utils/log';
import { randomKey } from '../../../../utils/randomKey';
import { useWords } from '../../../useWords';
import { useDraftSync } from '../useDraftSync';

/** Gives a function that opens the gallery, adds a row for each photo chosen, and says whether there was any. */
export function useBatchPhotos() {
  const { intake } = useDraftSync();
  const { t } = useWords();

  return async (batchId: string, form: DraftForm): Promise<boolean> => {
    try {
      const picked = await pickPhotos('gallery', LIMITS.draftsPerBatch);
      if (picked !== 'denied') {
        await intake.add(
          batchId,
          picked.map(uri => ({ id: randomKey(), uri })),
          form
        );
        return picked.length > 0;
      }
      const settings = { label: t('selling.photos.settings'), onPress: () => Linking.openSettings().catch(log.warn) };
      showToast({ text: t('selling.photos.denied.gallery'), actions: [settings] });
    } catch (error) {
      log.warn(error);
      showToast({ text: t('selling.photos.failed'), tone: 'danger' });
    }
    return false;
  };
}
