import { mdiAccountClockOutline, mdiCalendarOutline, mdiCheckDecagram, mdiClockOutline, mdiMapMarkerOutline } from '@mdi/js';
import type { Shop } from '../api/shops';
import { placeText } from '../cities';
import { instantText } from '../formats';
import type { Language } from '../language';
import { translatorFor } from '../translator';
import { hoursText } from './openingHours';

export const shopPlaceText = ({ stall, city }: Shop): string => [placeText(city), stall].filter(Boolean).join(' · ');

/** The lines of a shop's About, for the app and the server's page. */
export function shopFacts(shop: Shop, language: Language): { icon: string; text: string }[] {
  const t = translatorFor(language);
  const { hours, lastActive, verified } = shop;
  return [
    { icon: mdiMapMarkerOutline, text: shopPlaceText(shop) },
    { icon: mdiClockOutline, text: hours ? t('shops.page.hours', { hours: hoursText(hours, language), city: placeText(shop.city) }) : '' },
    { icon: mdiAccountClockOutline, text: lastActive ? t(`shops.page.active.${lastActive}`) : '' },
    { icon: mdiCalendarOutline, text: t('shops.page.joined', { date: instantText(shop.createdAt, 'month', language) }) },
    { icon: mdiCheckDecagram, text: verified ? t('shops.page.badge') : '' },
  ].filter(({ text }) => text);
}
