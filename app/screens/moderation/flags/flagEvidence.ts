import type { PendingListing } from '@marketplace/contract/api/moderationFields';
import type { Flag } from '@marketplace/contract/api/screening';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { priceText } from '@marketplace/contract/money';
import { phoneText } from '@marketplace/contract/phone';
import { shorten } from '@marketplace/contract/text';
import type { useWords } from '../../../hooks/useWords';

type Words = ReturnType<typeof useWords>;
type FlagOf<Kind> = Extract<Flag, { kind: Kind }>;

/** What a flag says, and what shows that it is so. */
interface Evidence {
  title: string;
  text?: string;
  photos?: { key: string; caption: string }[];
  link?: { section: 'shops' | 'cases'; id: string };
}

const QUOTED_CHARACTERS = 240;

const toShop = (id: string) => ({ section: 'shops', id }) as const;
const toCase = (id: string) => ({ section: 'cases', id }) as const;

function ofPrice({ reason, usual, discountPercent }: FlagOf<'price'>, listing: PendingListing, { t, language }: Words): Evidence {
  const amount = (minor: number | null) => priceText(minor ?? 0, listing.currency, language);
  const price = amount(priceNow({ ...listing, priceMinor: listing.priceMinor ?? 0 }).priceMinor);
  const lines = [
    usual && t('flags.usualPrice', { price, low: amount(usual.lowMinor), high: amount(usual.highMinor), listings: usual.count }),
    discountPercent && t('flags.discount', { price, oldPrice: amount(listing.oldPriceMinor), percent: discountPercent }),
  ];
  return { title: t(`flags.price.${reason}`), text: lines.filter(Boolean).join('\n') };
}

function ofContact({ phone, link, isShown, shopId, shopName }: FlagOf<'number_in_text'>, { t }: Words): Evidence {
  if (!phone) return { title: t('flags.link'), text: link };
  const text = phoneText(phone);
  if (shopId) return { title: t('flags.suspendedNumberInText', { name: shopName }), text, link: toShop(shopId) };
  return { title: t(isShown ? 'flags.ownNumber' : 'flags.otherNumber'), text };
}

function ofDuplicate({ of, shopId, shopName, listingId, title, description, photoKey }: FlagOf<'duplicate'>, { t }: Words): Evidence {
  const quote = title && t('flags.quote', { text: shorten([title, description].filter(Boolean).join(' — '), QUOTED_CHARACTERS) });
  return {
    title: t(`flags.duplicate.${of}`, { name: shopName }),
    text: quote,
    photos: photoKey ? [{ key: photoKey, caption: t('flags.reference', { ref: listingId }) }] : [],
    link: of === 'own_listing' ? undefined : toShop(shopId),
  };
}

export function flagEvidence(flag: Flag, listing: PendingListing, words: Words): Evidence {
  const { t } = words;
  const beside = (photoKey: string, key: string, caption: string) => [
    { key: photoKey, caption: t('flags.thisPhoto') },
    { key, caption },
  ];
  switch (flag.kind) {
    case 'wording':
      return { title: t(`flags.wording.${flag.topic}`, { term: flag.term }), text: t('flags.quote', { text: flag.quote }) };
    case 'price':
      return ofPrice(flag, listing, words);
    case 'number_in_text':
      return ofContact(flag, words);
    case 'duplicate':
      return ofDuplicate(flag, words);
    case 'copied_photo':
      return {
        title: t(flag.suspended ? 'flags.suspendedPhoto' : 'flags.copiedPhoto', { name: flag.shopName }),
        photos: beside(flag.photoKey, flag.originalKey, t('flags.reference', { ref: flag.listingId })),
        link: toShop(flag.shopId),
      };
    case 'removed_photo':
      return {
        title: t('flags.removedPhoto'),
        photos: beside(flag.photoKey, flag.removedKey, t('flags.removed')),
        link: toCase(flag.caseId),
      };
    case 'suspended_number':
    case 'former_shop':
      return { title: t(`flags.${flag.kind}`, { name: flag.shopName }), link: toShop(flag.shopId) };
    case 'scam_number':
      return { title: t('flags.scamNumber'), link: toCase(flag.caseId) };
    case 'open_case':
      return { title: t('flags.open_case'), link: toCase(flag.caseId) };
  }
}
