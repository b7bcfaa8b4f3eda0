import type { CallRequest } from '@marketplace/contract/api/contact';
import { phoneText } from '@marketplace/contract/phone';
import { showToast } from '../../contexts/toasts';
import { useClearCallRequestMutation } from '../../queries/callRequests';
import { outsideApps } from '../../services/contact/outsideApps';
import { useWords } from '../useWords';

/** The seller's answer to a request to be called. Where nothing opens, as on a desktop, the number is shown to dial by hand. */
export function useCallBack({ id, phone, listing }: CallRequest) {
  const { t } = useWords();
  const clearing = useClearCallRequestMutation();
  const orShowNumber = (hasOpened: boolean) => hasOpened || showToast({ text: `${t('contact.noDialer')} ${phoneText(phone)}` });
  return {
    call: () => outsideApps.dial(phone).then(orShowNumber),
    whatsapp: () => outsideApps.whatsapp(phone, t('contact.request.greeting', { title: listing.title })).then(orShowNumber),
    clear: () => clearing.mutate({ params: { id } }),
    isClearing: clearing.isPending,
  };
}
