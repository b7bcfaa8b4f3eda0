import type { Listing } from '@marketplace/contract/api/listings';
import type { Shop } from '@marketplace/contract/api/shops';
import { COLOURS } from '@marketplace/contract/catalogue/colours';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { findCity } from '@marketplace/contract/cities';
import { LOCALES, PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { listingPath, photoPath, shopPath } from '@marketplace/contract/references';
import { logoPath } from '@marketplace/contract/site/brand';
import { Markup, markup } from '@marketplace/contract/site/markup';
import { shorten, tidyLine } from '@marketplace/contract/text';
import { SHARE_EDGE } from '../media/pictures';

const DESCRIPTION_MAX = 200;

/** What WhatsApp and search engines show for a page. */
export interface Preview {
  title: string;
  description: string;
  path: string;
  photoKey?: string;
  type?: 'product';
  structured?: object;
}

interface Site {
  language: Language;
  origin: string;
}

// Inside a script element entities are not read, so it is "<" that must not appear.
export const scriptJson = (data: object) => new Markup(JSON.stringify(data).replaceAll('<', '\\u003c'));

const dataScript = (data: object) =>
  markup`<script type="application/ld+json">${scriptJson({ '@context': 'https://schema.org', ...data })}</script>`;

export function headTags({ title, path, photoKey, type, structured, ...preview }: Preview, { language, origin }: Site): Markup {
  const description = shorten(tidyLine(preview.description), DESCRIPTION_MAX);
  const [picture, format, edge] = photoKey ? [photoPath(photoKey, 'share'), 'jpeg', SHARE_EDGE] : [logoPath(512), 'png', 512];
  const image = { image: origin + picture, 'image:type': `image/${format}`, 'image:width': edge, 'image:height': edge };
  const locale = LOCALES[language].formats.tag.replace('-', '_');
  const openGraph = { title, description, url: origin + path, type: type ?? 'website', site_name: PRODUCT_NAME, locale, ...image };
  return markup`
    <title>${title === PRODUCT_NAME ? title : `${title} · ${PRODUCT_NAME}`}</title>
    <meta name="description" content="${description}">
    <link rel="canonical" href="${origin + path}">
    ${Object.entries(openGraph).map(([name, content]) => markup`<meta property="og:${name}" content="${content}">`)}
    ${structured && dataScript(structured)}`;
}

const ratingData = ({ ratingAvg, ratingCount }: Listing | Shop) =>
  ratingCount > 0 ? { '@type': 'AggregateRating', ratingValue: ratingAvg, ratingCount } : undefined;

export const productData = (listing: Listing, { language, origin }: Site) => ({
  '@type': 'Product',
  name: listing.title,
  sku: listing.ref,
  description: listing.description || undefined,
  image: listing.photos.map(({ key }) => origin + photoPath(key, 'full')),
  category: listing.category ? CATALOGUE[listing.category].label[language] : undefined,
  color: listing.colour ? COLOURS[listing.colour].label[language] : undefined,
  brand: listing.brand ? { '@type': 'Brand', name: listing.brand } : undefined,
  aggregateRating: ratingData(listing),
  offers: {
    '@type': 'Offer',
    url: origin + listingPath(listing.ref),
    price: (listing.priceMinor ?? 0) / 100,
    priceCurrency: listing.currency,
    priceValidUntil: listing.discountEndsAt?.slice(0, 10),
    availability: `https://schema.org/${listing.state === 'live' ? 'InStock' : 'SoldOut'}`,
    itemCondition: listing.condition ? `https://schema.org/${listing.condition === 'new' ? 'New' : 'Used'}Condition` : undefined,
    seller: { '@type': 'Organization', name: listing.shop.name },
  },
});

export const storeData = (shop: Shop, { origin }: Site) => ({
  '@type': 'Store',
  name: shop.name,
  url: origin + shopPath(shop.id),
  address: { '@type': 'PostalAddress', addressLocality: findCity(shop.city)?.name, addressCountry: 'CD' },
  aggregateRating: ratingData(shop),
});
