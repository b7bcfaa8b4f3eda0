import { byListingId } from '@marketplace/contract/api/fields';
import type { Listing } from '@marketplace/contract/api/listings';
import type { UsualPrice } from '@marketplace/contract/api/prices';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { unitPriceText } from '@marketplace/contract/catalogue/wording';
import { placeText } from '@marketplace/contract/cities';
import { QUESTION_IDS } from '@marketplace/contract/contact/contactMessage';
import { instantText } from '@marketplace/contract/formats';
import type { Language } from '@marketplace/contract/language';
import { categoryTrail } from '@marketplace/contract/listings/categoryTrail';
import { detailRows } from '@marketplace/contract/listings/detailRows';
import { colourName } from '@marketplace/contract/listings/colourName';
import { deliveryText } from '@marketplace/contract/listings/delivery';
import { farFromUsual, rangeText, usualPriceIn } from '@marketplace/contract/listings/usualPrice';
import { comparablesPath, listingPath, photoPath } from '@marketplace/contract/references';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiChevronRight,
  mdiMapMarkerOutline,
  mdiScaleBalance,
  mdiTruckOutline,
  mdiWhatsapp,
} from '@mdi/js';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { listingSeenBy } from '../listings/listingViews';
import { priceGuideFor } from '../prices/priceGuide';
import { absence } from './absence';
import { frame } from './frame';
import { productData } from './headTags';
import type { Reader, SitePage } from './page';
import { pageReply, rateReplies } from './pageReplies';
import { chip, contactBar, fact, icon, reportLink, wordedPrice, pageTextFor, type PageText } from './parts';
import { sellerLine } from './sellerLine';
import { updatingPage } from './updatingPage';

type Published = Listing & { [Field in 'category' | 'priceMinor' | 'city']: NonNullable<Listing[Field]> };

/** A phone starts with the small size, which is there in a moment, and the start script then asks for the sharper one. */
function photos({ photos: [first, ...others], title }: Listing): Markup {
  const [small, sharper] = first ? [photoPath(first.key, 'thumb'), photoPath(first.key, 'medium')] : [];
  return markup`
    <div class="stage">
      <picture>
        <source media="(min-width:600px)" srcset="${sharper}">
        <img src="${small}" data-sharper="${sharper}" alt="${title}" fetchpriority="high">
      </picture>
      <noscript>${others.map(({ key }) => markup`<img src="${photoPath(key, 'medium')}" alt="">`)}</noscript>
    </div>`;
}

function trail(listing: Listing, language: Language): Markup {
  const t = translatorFor(language);
  const steps = categoryTrail(listing, language).map(({ label, path }) => markup`${icon(mdiChevronRight)}<a href="${path}">${label}</a>`);
  return markup`<nav class="trail" aria-label="${t('listings.trail')}"><a href="/">${t('common.tabs.Home')}</a>${steps}</nav>`;
}

function usualPriceLink(ref: string, usual: UsualPrice, { language, cdfPerUsd }: PageText): Markup {
  const t = translatorFor(language);
  return markup`
    <a class="fact note usual" rel="nofollow" href="${comparablesPath(ref)}">
      ${icon(mdiScaleBalance)}<span><b>${t('prices.usual', { range: rangeText(usual, language, cdfPerUsd) })}</b>${t('prices.compare', { count: usual.count })}</span>
    </a>`;
}

function offer(listing: Published, price: ReturnType<typeof wordedPrice>, usual: UsualPrice | undefined, pageText: PageText): Markup {
  const { language, cdfPerUsd } = pageText;
  const t = translatorFor(language);
  const isSuspect = usual && farFromUsual(listing.priceMinor, usual) === 'below';
  const hints = [price.converted, unitPriceText(listing, listing.priceMinor, language, cdfPerUsd)].filter(Boolean).join(' · ');
  const pills = [
    listing.condition && markup`<b class="pill${listing.condition !== 'used' && ' good'}">${CONDITIONS[listing.condition][language]}</b>`,
    listing.negotiable && markup`<b class="pill info">${t('listings.negotiable')}</b>`,
    isSuspect && markup`<b class="pill wary">${t('prices.unusuallyLow')}</b>`,
  ];
  const colours = listing.colours?.map(
    (other, index) => other.id !== listing.id && chip(listingPath(other.id), colourName(other, index, language))
  );
  return markup`
    <section class="offer">
      <div>
        <p class="price"><strong class="${price.ink}">${price.text}</strong>${price.old}${price.tag}</p>
        <h1>${listing.title}</h1>
        ${hints && markup`<p class="muted">${hints}</p>`}
      </div>
      ${pills.some(Boolean) && markup`<p class="pills">${pills}</p>`}
      ${absence(listing.shop, language)}
      ${fact(mdiMapMarkerOutline, placeText(listing.city, listing.commune))}
      ${sellerLine(listing.shop, language)}
      ${isSuspect && fact(mdiAlertCircleOutline, t('prices.caution'), 'note wary')}
      ${fact(mdiTruckOutline, deliveryText(listing, language, cdfPerUsd), listing.deliveryMode === 'free' ? 'free' : '')}
      ${listing.state === 'live' && listing.confirmedAt && fact(mdiCheck, t('site.confirmedOn', { date: instantText(listing.confirmedAt, 'date', language) }))}
      ${usual && usualPriceLink(listing.ref, usual, pageText)}
      ${colours && markup`<nav class="chips" aria-label="${t('listings.colours')}">${colours}</nav>`}
    </section>`;
}

function seller({ ref, state, shop }: Listing, language: Language): Markup {
  const t = translatorFor(language);
  const questions = QUESTION_IDS.map(id => chip(`${listingPath(ref)}/whatsapp?ask=${id}`, t(`contact.question.${id}`), mdiWhatsapp));
  return markup`
    ${state === 'live' && shop.hasWhatsappPhone && markup`<section class="panel"><h2>${t('contact.askSeller')}</h2><div class="chips">${questions}</div></section>`}`;
}

function details(listing: Published, language: Language): Markup {
  const t = translatorFor(language);
  const { description } = listing;
  const rows = detailRows(listing, language);
  return markup`
    ${description && markup`<section class="panel"><h2>${t('listings.description')}</h2><p class="prose">${description}</p></section>`}
    <section class="panel">
      <h2>${t('listings.details')}</h2>
      <table>${rows.map(({ label, text }) => markup`<tr><th scope="row">${label}</th><td>${text}</td></tr>`)}</table>
    </section>`;
}

async function publishedPage(ctx: Context, reader: Reader, typedRef: string): Promise<SitePage> {
  const { language } = reader;
  const t = translatorFor(language);
  const { id } = found(byListingId.safeParse({ id: typedRef }).data);
  // A guest is given only what has been published, and publishing needs these fields.
  const [listing, pageText] = await Promise.all([listingSeenBy(ctx, null, id) as Promise<Published>, pageTextFor(ctx, reader)]);
  if (reader.hidden.includes(listing.shop.id)) return {};
  const isSold = listing.state === 'sold';
  const price = wordedPrice(listing, isSold, pageText);
  const guide = isSold ? undefined : await priceGuideFor(ctx.db, listing, id);
  const usual = guide && usualPriceIn(guide);
  const links = !isSold && contactBar(listingPath(id), listing.shop, language);

  const content = markup`
    <div class="item wide">
      ${photos(listing)}
      <div class="side">${offer(listing, price, usual, pageText)}<div class="stack">${seller(listing, language)}</div></div>
      <div class="stack">${details(listing, language)}</div>
    </div>`;
  return {
    rendered: frame(language, {
      bar: markup`${trail(listing, language)}${reportLink(`${listingPath(id)}/report?version=${listing.version}`, t('reports.button.listing'))}`,
      content,
      footer: links && markup`<p class="reminder" aria-hidden="true">${listing.title} · ${price.withFrancs}</p>${links}`,
    }),
    replies: [
      pageReply('GET /listings/:id', { params: { id } }, listing),
      ...(guide ? [pageReply('GET /listings/:id/price-guide', { params: { id } }, guide)] : []),
      ...rateReplies(pageText),
    ],
    preview: {
      title: `${listing.title} · ${isSold ? t('listings.sold') : price.withFrancs}`,
      description: [
        listing.condition && CONDITIONS[listing.condition][language],
        placeText(listing.city, listing.commune),
        listing.description,
      ]
        .filter(Boolean)
        .join(' · '),
      path: listingPath(id),
      photoKey: listing.photos[0]?.key,
      type: 'product',
      structured: productData(listing, reader),
    },
  };
}

export const listingPage = (ctx: Context, reader: Reader, typedRef: string): Promise<SitePage> =>
  publishedPage(ctx, reader, typedRef).catch((error: unknown) => {
    if (error instanceof RequestError && error.reply.updating) return updatingPage(reader, error.reply.updating);
    throw error;
  });
