import type { ShopNumbers } from '@marketplace/contract/api/contact';
import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import type { Shop } from '@marketplace/contract/api/shops';
import { findCity } from '@marketplace/contract/cities';
import type { Channel } from '@marketplace/contract/contact/contactLinks';
import { listingMessage, shopMessage, type QuestionId } from '@marketplace/contract/contact/contactMessage';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure, showToast } from '../../contexts/toasts';
import { listingTarget, shopTarget, type ContactTarget } from '../../services/contact/contactTarget';
import { fetchNumbers } from '../../services/contact/numbers';
import { outsideApps } from '../../services/contact/outsideApps';
import { recordTap } from '../../services/contact/taps';
import { failedWith, failureText } from '../../utils/failure';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';
import { useWords } from '../useWords';
import { useShopNumbers } from './useShopNumbers';
import { useSiteOrigin } from './useSiteOrigin';

type OpenSheet = { kind: 'numbers'; noDialer?: boolean; copied?: string } | { kind: 'sms'; question?: QuestionId };

/** Call, WhatsApp and the number, for one listing or shop. */
export function useContact({ shopId, shopName = '', item, size, profile, closed }: ContactTarget) {
  const { api } = useServices();
  const { t, language } = useWords();
  const user = useUser();
  const origin = useSiteOrigin();
  const withAccount = useWithAccount();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [waitingFor, setWaitingFor] = useState<Channel | 'numbers'>();

  const isOpen = !closed && user?.shopId !== shopId;
  const { numbers, isGone } = useShopNumbers(shopId, isOpen && (!profile || profile.hasCallPhone || profile.hasWhatsappPhone));
  const canCall = isOpen && !isGone && profile?.hasCallPhone !== false && numbers?.callPhone !== null;
  const canWhatsapp = isOpen && !isGone && profile?.hasWhatsappPhone !== false && numbers?.whatsappPhone !== null;

  function message(question?: QuestionId): string {
    const details = { language, origin, question, size, city: findCity(user?.city ?? '')?.name };
    return item ? listingMessage(item, details) : shopMessage({ id: shopId, name: shopName }, details);
  }

  /** Acts synchronously when the numbers are cached, which they are unless the screen has only just opened. */
  function withNumbers(purpose: Channel | 'numbers', act: (known: ShopNumbers) => unknown): void {
    if (numbers) return void act(numbers);
    setWaitingFor(purpose);
    fetchNumbers(api, shopId)
      .then(known => void act(known))
      .catch((error: unknown) => {
        if (!failedWith(error, 'contact_needs_account')) return showFailure(error);
        showToast({ text: failureText(error) });
        withAccount(() => withNumbers(purpose, act));
      })
      .finally(() => setWaitingFor(undefined));
  }

  function reach(channel: Channel, open: (phone: string) => Promise<boolean>, otherwise: OpenSheet): void {
    setSheet(undefined);
    withNumbers(channel, async known => {
      const phone = known[`${channel}Phone`];
      if (!phone) return showToast({ text: t('contact.numberRemoved') });
      const opening = open(phone);
      if (item) void recordTap(api, { item, shopName, size, channel });
      if (!(await opening)) setSheet(otherwise);
    });
  }

  return {
    canCall,
    canWhatsapp,
    canReach: canCall || canWhatsapp,
    numbers,
    waitingFor,
    sheet,
    closeSheet: () => setSheet(undefined),
    call: () => reach('call', outsideApps.dial, { kind: 'numbers', noDialer: true }),
    whatsapp: (question?: QuestionId) =>
      reach('whatsapp', phone => outsideApps.whatsapp(phone, message(question)), { kind: 'sms', question }),
    showNumbers: () => withNumbers('numbers', () => setSheet({ kind: 'numbers' })),
    async sms(question?: QuestionId) {
      // A WhatsApp number may belong to a SIM that is no longer in a phone.
      const phone = numbers?.callPhone ?? numbers?.whatsappPhone;
      setSheet(phone && (await outsideApps.sms(phone, message(question))) ? undefined : { kind: 'numbers' });
    },
    async copy(phone: string) {
      if (await setStringAsync(phone)) setSheet(open => open && { ...open, copied: phone });
    },
  };
}

export type Contact = ReturnType<typeof useContact>;

export const useListingContact = (item: Listing | ListingCard, size?: string): Contact => useContact(listingTarget(item, size));
export const useShopContact = (shop: Shop): Contact => useContact(shopTarget(shop));
