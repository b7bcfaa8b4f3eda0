import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { preparePhoto } from '../services/media/preparePhoto';
import { ATTACHING } from './reports';

/** Each picture is handed over as it arrives, so a failure loses none that went before. */
export function useAttachMutation(onUploaded: (key: string) => void) {
  const { api } = useServices();
  return useMutation({
    mutationKey: ATTACHING,
    async mutationFn(uris: string[]) {
      for (const uri of uris) onUploaded((await api.upload((await preparePhoto(uri)).uri)).key);
    },
  });
}
