import type { Shop } from '@marketplace/contract/api/shops';
import { priceNow, type Offer } from '@marketplace/contract/listings/pricing';
import type { Currency } from '@marketplace/contract/money';
import { listingPath, ownShopPath } from '@marketplace/contract/references';
import { setStringAsync } from 'expo-clipboard';
import { showFailure, showToast } from '../../contexts/toasts';
import { outsideApps } from '../../services/contact/outsideApps';
import { usePriceWithFrancs } from '../usePriceWithFrancs';
import { useWords } from '../useWords';
import { useSiteOrigin } from './useSiteOrigin';

interface SharedListing extends Omit<Offer, 'priceMinor'> {
  id: string;
  title: string;
  priceMinor: number | null;
  currency: Currency;
}

/** The system's share sheet, or a copied link where there is none. */
export function useShareLink() {
  const { t } = useWords();
  const priced = usePriceWithFrancs();
  const origin = useSiteOrigin();

  async function share(title: string, path: string) {
    const link = origin + path;
    if (await outsideApps.share({ title, link })) return;
    showToast((await setStringAsync(link)) ? { text: t('contact.linkCopied'), tone: 'success' } : { text: link });
  }

  return {
    shareListing({ priceMinor, ...listing }: SharedListing): void {
      const price = priceMinor ? ` · ${priced(priceNow({ ...listing, priceMinor }).priceMinor, listing.currency)}` : '';
      share(listing.title + price, listingPath(listing.id)).catch(showFailure);
    },
    shareShop: (shop: Shop): void => void share(shop.name, ownShopPath(shop)).catch(showFailure),
  };
}
