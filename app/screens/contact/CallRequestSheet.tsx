import type { Listing } from '@marketplace/contract/api/listings';
import { LIMITS } from '@marketplace/contract/limits';
import { phoneText } from '@marketplace/contract/phone';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useUser } from '../../hooks/accounts/useUser';
import { useCallRequest } from '../../hooks/contact/useCallRequest';
import { useWords } from '../../hooks/useWords';

/** Says what the seller will see, before the tap that gives it. */
export function CallRequestSheet({ listing, onClose }: { listing: Listing; onClose: () => void }) {
  const { t } = useWords();
  const user = useUser();
  const { send, isSending, error } = useCallRequest(listing.id, onClose);
  if (!user) return null;
  const phone = phoneText(user.phone).replaceAll(' ', '\u00A0');
  const consent = t('contact.request.consent', { shop: listing.shop.name, phone, days: LIMITS.callRequestDays });
  return (
    <ConfirmSheet
      visible
      title={t('contact.callMeBack')}
      message={`${t('contact.request.intro')} ${consent}`}
      confirmLabel={t('contact.request.send')}
      busy={isSending}
      error={error}
      onConfirm={send}
      onClose={onClose}
    />
  );
}
