import { offeredSizes } from '@marketplace/contract/catalogue/wording';
import { dialLink, whatsappWebLink, type Channel } from '@marketplace/contract/contact/contactLinks';
import { listingMessage, shopMessage, type QuestionId } from '@marketplace/contract/contact/contactMessage';
import { amountProblem } from '@marketplace/contract/money';
import { listingPath, shopPath } from '@marketplace/contract/references';
import type { FastifyReply } from 'fastify';
import { numbersOfListing, numbersOfShop } from '../contact/numbers';
import { tapListing, tapShop } from '../contact/taps';
import type { Context } from '../core/context';
import { refuseProblems, RequestError } from '../core/errors';
import type { Route } from '../http/routes';
import { visitorOf, type ViewerRequest } from '../http/visitors';
import { listingSeenBy } from '../listings/listingViews';
import { shopSeenBy } from '../shops/queries';
import { isNotFound, readerOf, wantsPage } from './page';

const linkTo = (channel: Channel, phone: string, message: string) =>
  channel === 'call' ? dialLink(phone) : whatsappWebLink(phone, message);

const tapBy = (caller: ViewerRequest, channel: Channel) => ({ ...visitorOf(caller), channel, isBeforeApp: true });

// If the listing was sold or its number removed after the page was opened, the link leads back to the listing's current page.
async function listingLink(
  ctx: Context,
  caller: ViewerRequest,
  ref: string,
  channel: Channel,
  asked: { ask?: QuestionId; size?: string; offer?: number } = {}
) {
  const listing = await listingSeenBy(ctx, caller.viewerId, ref);
  const phone = (await numbersOfListing(ctx, visitorOf(caller), ref))[`${channel}Phone`];
  if (!phone || listing.state !== 'live' || !listing.category || !listing.priceMinor) return listingPath(ref);

  // The seller may have made the price firm since the page was drawn.
  const offerMinor = listing.negotiable ? asked.offer : undefined;
  const problem = offerMinor !== undefined && amountProblem(offerMinor, listing.currency);
  if (problem) refuseProblems({ offer: problem });

  if (caller.request.method === 'GET') await tapListing(ctx, ref, tapBy(caller, channel));
  const reader = readerOf(ctx, caller.request);
  const size = offeredSizes(listing.category, listing.attributes).find(({ id }) => id === asked.size)?.label[reader.language];
  return linkTo(
    channel,
    phone,
    listingMessage({ ...listing, priceMinor: listing.priceMinor }, { ...reader, question: asked.ask, offerMinor, size })
  );
}

async function shopLink(ctx: Context, caller: ViewerRequest, shopId: string, channel: Channel) {
  const shop = await shopSeenBy(ctx, caller.viewerId, shopId);
  const phone = (await numbersOfShop(ctx, visitorOf(caller), shopId))[`${channel}Phone`];
  if (phone && caller.request.method === 'GET') await tapShop(ctx, shopId, tapBy(caller, channel));
  return phone ? linkTo(channel, phone, shopMessage(shop, readerOf(ctx, caller.request))) : shopPath(shopId);
}

/** `from` names the page to come back to, should the guest have to sign in. */
async function redirect(reply: FastifyReply, from: { item: string } | { shop: string }, link: Promise<string>): Promise<FastifyReply> {
  const address = await link.catch((error: unknown) => {
    if (error instanceof RequestError && error.reply.code === 'contact_needs_account') return `/sign-in?${new URLSearchParams(from)}`;
    if (isNotFound(error) && wantsPage(reply.request)) return reply.request.url.replace(/\/\w+(\?.*)?$/, '');
    throw error;
  });
  return reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' }).redirect(address, 302);
}

/** Call and WhatsApp for a page without JavaScript, which keeps the number out of its HTML. */
export function redirectRoutes(route: Route): void {
  route('GET /item/:ref/call', (ctx, asked) =>
    redirect(asked.reply, { item: asked.params.ref }, listingLink(ctx, asked, asked.params.ref, 'call'))
  );
  route('GET /item/:ref/whatsapp', (ctx, asked) =>
    redirect(asked.reply, { item: asked.params.ref }, listingLink(ctx, asked, asked.params.ref, 'whatsapp', asked.query))
  );
  route('GET /shop/:id/call', (ctx, asked) =>
    redirect(asked.reply, { shop: asked.params.id }, shopLink(ctx, asked, asked.params.id, 'call'))
  );
  route('GET /shop/:id/whatsapp', (ctx, asked) =>
    redirect(asked.reply, { shop: asked.params.id }, shopLink(ctx, asked, asked.params.id, 'whatsapp'))
  );
}
