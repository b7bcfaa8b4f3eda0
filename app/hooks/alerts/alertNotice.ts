import type { AlertEvent } from '@marketplace/contract/api/alerts';
import { priceWithFrancs } from '@marketplace/contract/money';
import { mdiHeartOutline, mdiMagnify, mdiStorefrontOutline } from '@mdi/js';
import { t } from 'i18next';
import { newestOf, searchName } from '../../domain/alerts/searchName';
import { currentLanguage } from '../../locales';
import type { Destination } from '../useGo';

function topicOf(event: AlertEvent): { text: string; icon: string; list: Destination } {
  const { count } = event;
  switch (event.type) {
    case 'alert.search':
      return {
        text: t('alerts.notice.search', { count, name: searchName(event.query) }),
        icon: mdiMagnify,
        list: ['Search', newestOf(event.query)],
      };
    case 'alert.shop':
      return {
        text: t('alerts.notice.shop', { count, name: event.shopName }),
        icon: mdiStorefrontOutline,
        list: ['Shop', { id: event.shopId }],
      };
    case 'alert.price':
      return { text: t('alerts.notice.price', { count }), icon: mdiHeartOutline, list: ['Favourites'] };
  }
}

/** An alert about one listing opens it, and one about several opens their list. */
export function alertNotice(event: AlertEvent, cdfPerUsd?: number) {
  const { list, ...topic } = topicOf(event);
  const opens: Destination = event.count === 1 ? ['Listing', { ref: event.listingId }] : list;
  return { ...topic, opens, detail: `${event.title} · ${priceWithFrancs(event.priceMinor, event.currency, cdfPerUsd, currentLanguage())}` };
}
