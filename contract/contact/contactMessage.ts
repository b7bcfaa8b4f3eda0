import { label, PRODUCT_NAME, type Label, type Language } from '../language';
import { LIMITS } from '../limits';
import { priceNow, type Offer } from '../listings/pricing';
import { priceText, type Currency } from '../money';
import { listingPath, shopPath } from '../references';
import { shorten } from '../text';

export const QUESTION_IDS = ['available', 'last_price', 'delivery'] as const;
export type QuestionId = (typeof QUESTION_IDS)[number];

/** Shown by the app and by the server-rendered page alike. */
export const CONTACT_LABELS = {
  call: label('Appeler', 'Call'),
  whatsapp: label('WhatsApp'),
  safety: label('Voyez l’article avant d’envoyer de l’argent.', 'See the item before you send any money.'),
  askSeller: label('Une question au vendeur', 'Ask the seller'),
  available: label('Disponible\u00A0?', 'Still available?'),
  last_price: label('Dernier prix\u00A0?', 'Last price?'),
  delivery: label('Livraison chez moi\u00A0?', 'Delivery to my city?'),
} satisfies Record<string, Label>;

const WORDS = {
  interest: label('Bonjour, cet article m’intéresse.', 'Hello, I am interested in this item.'),
  available: label('Bonjour, cet article est-il toujours disponible ?', 'Hello, is this item still available?'),
  last_price: label('Bonjour, quel est votre dernier prix ?', 'Hello, what is your last price?'),
  delivery: label('Bonjour, livrez-vous dans ma ville ?', 'Hello, do you deliver to my city?'),
  size: label('Taille :', 'Size:'),
  reference: label('Réf.', 'Ref.'),
};

const deliveryTo = (city: string) => label(`Bonjour, livrez-vous à ${city} ?`, `Hello, do you deliver to ${city}?`);

export interface MessageListing extends Offer {
  id: string;
  title: string;
  currency: Currency;
}

export interface MessageDetails {
  language: Language;
  /** The website's address, without a final slash. */
  origin: string;
  question?: QuestionId;
  /** As the buyer reads it, not its id. */
  size?: string;
  /** The name of the buyer's city. */
  city?: string;
}

/** Half of a surrogate pair cannot be put in a link. */
const quoted = (text: string): string => shorten(text.replace(/\p{Cs}/gu, '\uFFFD'), LIMITS.titleMax);

/** What the seller receives. The link comes last and alone, so that WhatsApp previews it. */
export function listingMessage(listing: MessageListing, { language, origin, question, size, city }: MessageDetails): string {
  const opening = question === 'delivery' && city ? deliveryTo(city) : WORDS[question ?? 'interest'];
  return [
    opening[language],
    quoted(listing.title),
    priceText(priceNow(listing).priceMinor, listing.currency, language),
    ...(size ? [`${WORDS.size[language]} ${size}`] : []),
    `${WORDS.reference[language]} ${listing.id}`,
    origin + listingPath(listing.id),
  ].join('\n');
}

export function shopMessage(shop: { id: string; name: string }, { language, origin }: MessageDetails): string {
  const name = quoted(shop.name);
  const opening = label(
    `Bonjour, j’ai vu votre boutique ${name} sur ${PRODUCT_NAME}.`,
    `Hello, I saw your shop ${name} on ${PRODUCT_NAME}.`
  );
  return `${opening[language]}\n${origin}${shopPath(shop.id)}`;
}
