import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useAttachMutation } from '../../../queries/attachments';
import { pickPhotos } from '../../../services/media/pickPhotos';
import { failureText } from '../../../utils/failure';

/** Uploads up to `room` pictures from the gallery. */
export function useAttachments(room: number, onUploaded: (key: string) => void) {
  const uploading = useAttachMutation(onUploaded);
  const picking = useMutation({
    mutationFn: () => pickPhotos('gallery', room),
    onSuccess: picked => picked !== 'denied' && uploading.mutate(picked.slice(0, room)),
  });
  const failure = picking.error ?? uploading.error;
  return {
    pick: () => picking.mutate(),
    isUploading: uploading.isPending,
    error: picking.data === 'denied' ? t('reports.proof.denied') : failure && failureText(failure),
  };
}
