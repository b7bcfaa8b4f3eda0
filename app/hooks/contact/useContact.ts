import type { ShopNumbers } from '@marketplace/contract/api/contact';
import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import type { Shop } from '@marketplace/contract/api/shops';
import { findCity } from '@marketplace/contract/cities';
import type { Channel } from '@marketplace/contract/contact/contactLinks';
import { listingMessage, shopMessage, type MessageDetails } from '@marketplace/contract/contact/contactMessage';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure, showToast } from '../../contexts/toasts';
import { listingTarget, shopTarget, type ContactTarget } from '../../services/contact/contactTarget';
import { fetchNumbers, recheckNumbers } from '../../services/contact/numbers';
import { outsideApps } from '../../services/contact/outsideApps';
import { recordTap } from '../../services/contact/taps';
import { failedWith, failureText } from '../../utils/failure';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';
import { useWords } from '../useWords';
import { useShopNumbers } from './useShopNumbers';
import { useSiteOrigin } from './useSiteOrigin';

type Asked = Pick<MessageDetails, 'question' | 'offerMinor'>;
type OpenSheet = { kind: 'numbers'; noDialer?: boolean; copied?: string } | { kind: 'sms'; asked?: Asked };

/** Call, WhatsApp and the number, for one listing or shop. */
export function useContact(target: ContactTarget) {
  const { shopId, shopName = '', item, size, profile, closed } = target;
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

  function message(asked?: Asked): string {
    const details = { language, origin, ...asked, size, city: findCity(user?.city ?? '')?.name };
    return item ? listingMessage(item, details) : shopMessage({ id: shopId, handle: profile?.handle ?? null, name: shopName }, details);
  }

  function withNumbers(purpose: Channel | 'numbers', act: (known: ShopNumbers) => unknown): void {
    setWaitingFor(purpose);
    (numbers ? recheckNumbers(api, shopId, numbers) : fetchNumbers(api, shopId))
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
      void recordTap(api, target, channel);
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
    whatsapp: (asked?: Asked) => reach('whatsapp', phone => outsideApps.whatsapp(phone, message(asked)), { kind: 'sms', asked }),
    showNumbers: () => withNumbers('numbers', () => setSheet({ kind: 'numbers' })),
    async sms(asked?: Asked) {
      // A WhatsApp number may belong to a SIM that is no longer in a phone.
      const phone = numbers?.callPhone ?? numbers?.whatsappPhone;
      setSheet(phone && (await outsideApps.sms(phone, message(asked))) ? undefined : { kind: 'numbers' });
    },
    async copy(phone: string) {
      if (await setStringAsync(phone)) setSheet(open => open && { ...open, copied: phone });
    },
  };
}

export type Contact = ReturnType<typeof useContact>;

export const useListingContact = (item: Listing | ListingCard, size?: string): Contact => useContact(listingTarget(item, size));
export const useShopContact = (shop: Shop): Contact => useContact(shopTarget(shop));
