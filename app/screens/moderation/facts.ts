import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { Photo } from '@marketplace/contract/api/media';
import type { Evidence } from '@marketplace/contract/api/moderationFields';
import { COLOURS } from '@marketplace/contract/catalogue/colours';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { afterLabel, attributeRows, kindText } from '@marketplace/contract/catalogue/wording';
import { placeText } from '@marketplace/contract/cities';
import type { Language } from '@marketplace/contract/language';
import { deliveryText } from '@marketplace/contract/listings/delivery';
import type { moderation } from '@marketplace/contract/locales/en/deferred/moderation';
import { priceText } from '@marketplace/contract/money';
import { phoneText } from '@marketplace/contract/phone';
import { t } from 'i18next';
import { dateText } from '../../utils/time';

/** One line of a comparison. Two facts with the same `id` are the same thing at two moments. */
export interface Fact {
  id: string;
  label: string;
  text?: string;
  photos?: Photo[];
}

type Part = string | null | undefined | false;

const joined = (parts: Part[], separator = ' · ') => parts.filter(Boolean).join(separator);
const fact = (id: keyof typeof moderation.fact, text: Part): Fact[] => (text ? [{ id, label: t(`moderation.fact.${id}`), text }] : []);

export function listingFacts(listing: ListingContent, language: Language): Fact[] {
  const { category, kind, condition, colour, city } = listing;
  const price = (minor: number | null) => minor !== null && priceText(minor, listing.currency, language);
  const attributes = category ? attributeRows(category, listing.attributes, language) : [];
  return [
    { id: 'photos', label: t('moderation.fact.photos'), photos: listing.photos },
    ...fact('title', listing.title),
    ...fact('price', joined([price(listing.priceMinor), listing.negotiable && t('moderation.fact.negotiable')])),
    ...fact('oldPrice', price(listing.oldPriceMinor)),
    ...fact('description', listing.description),
    ...fact('category', category && joined([CATALOGUE[category].label[language], kind && kindText(category, kind, language)])),
    ...fact('condition', condition && CONDITIONS[condition][language]),
    ...fact('brand', listing.brand),
    ...fact('colour', colour && COLOURS[colour].label[language]),
    ...attributes.map(({ attribute, label, text }) => ({ id: `attribute ${attribute.name}`, label, text: afterLabel(label, text) })),
    ...fact('place', city && placeText(city, listing.commune)),
    ...fact('delivery', deliveryText(listing, language)),
  ];
}

export function evidenceFacts({ shop, formerly, listing, goods, services, review, shownBy }: Evidence, language: Language): Fact[] {
  const number = (phone?: string | null) => phone && phoneText(phone);
  const formerLines = formerly.map(({ name, callPhone, whatsappPhone, until }) =>
    joined([name, ...new Set([number(callPhone), number(whatsappPhone)]), t('moderation.until', { date: dateText(until) })])
  );
  return [
    ...(listing ? listingFacts(listing, language) : []),
    ...fact('title', review?.listingTitle),
    ...fact('review', review && joined([joined([review.authorName, `${review.stars}/5`]), review.text], '\n')),
    ...fact('shownBy', shownBy && (joined(shownBy.map(({ name }) => name)) || t('moderation.nothing'))),
    ...fact('shopName', shop?.name),
    ...fact('callPhone', number(shop?.callPhone)),
    ...fact('whatsappPhone', number(shop?.whatsappPhone)),
    ...fact('formerly', joined(formerLines, '\n')),
    ...goods.map(item => ({
      id: item.id,
      label: `${t('moderation.target.listing')} ${item.id}`,
      text: joined([joined([item.title, priceText(item.priceMinor, item.currency, language)]), item.description], '\n'),
      photos: [item.photo],
    })),
    ...services.map(({ id, title, description, pricesMinor, currency }) => ({
      id,
      label: t('moderation.fact.service'),
      text: joined([joined([title, ...pricesMinor.map(minor => priceText(minor, currency, language))]), description], '\n'),
    })),
  ];
}
