import { offeredSizes } from '@marketplace/contract/catalogue/wording';
import { dialLink, whatsappWebLink, type Channel } from '@marketplace/contract/contactLinks';
import { itemMessage, shopMessage, type QuestionId } from '@marketplace/contract/contactMessage';
import { itemPath, shopPath } from '@marketplace/contract/references';
import type { FastifyReply } from 'fastify';
import { listingSeenBy } from '../catalogue/listingViews';
import { numbersOfListing, numbersOfShop } from '../contact/numbers';
import { countTap } from '../contact/taps';
import type { Context } from '../http/context';
import { Refusal } from '../http/refusal';
import type { Route } from '../http/routes';
import type { Visitor } from '../http/visitors';
import { shopSeenBy } from '../shops/queries';
import { isNotFound, readerOf, wantsPage } from './page';

const linkTo = (channel: Channel, phone: string, message: string) =>
  channel === 'call' ? dialLink(phone) : whatsappWebLink(phone, message);

// A page that was opened before the sale, or before a number was removed, leads back to itself as it now stands.
async function itemLink(ctx: Context, visitor: Visitor, ref: string, channel: Channel, asked: { ask?: QuestionId; size?: string } = {}) {
  const item = await listingSeenBy(ctx, visitor.viewerId, ref);
  const phone = (await numbersOfListing(ctx, visitor, ref))[`${channel}Phone`];
  if (!phone || item.state !== 'live' || !item.category || !item.priceMinor) return itemPath(ref);

  if (visitor.request.method === 'GET') await countTap(ctx, visitor, ref, { channel });
  const reader = readerOf(ctx, visitor.request);
  const size = offeredSizes(item.category, item.attributes).find(({ id }) => id === asked.size)?.label[reader.language];
  return linkTo(channel, phone, itemMessage({ ...item, priceMinor: item.priceMinor }, { ...reader, question: asked.ask, size }));
}

async function shopLink(ctx: Context, visitor: Visitor, shopId: string, channel: Channel) {
  const shop = await shopSeenBy(ctx, visitor.viewerId, shopId);
  const phone = (await numbersOfShop(ctx, visitor, shopId))[`${channel}Phone`];
  return phone ? linkTo(channel, phone, shopMessage(shop, readerOf(ctx, visitor.request))) : shopPath(shopId);
}

/** `from` names the page to come back to, should the guest have to sign in. */
async function redirect(reply: FastifyReply, from: { item: string } | { shop: string }, link: Promise<string>): Promise<FastifyReply> {
  const address = await link.catch((error: unknown) => {
    if (error instanceof Refusal && error.reply.code === 'contact_needs_account') return `/sign-in?${new URLSearchParams(from)}`;
    if (isNotFound(error) && wantsPage(reply.request)) return reply.request.url.replace(/\/\w+(\?.*)?$/, '');
    throw error;
  });
  return reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' }).redirect(address, 302);
}

/** Call and WhatsApp for a page without JavaScript, which keeps the number out of its HTML. */
export function redirectRoutes(route: Route): void {
  route('GET /item/:ref/call', (ctx, asked) =>
    redirect(asked.reply, { item: asked.params.ref }, itemLink(ctx, asked, asked.params.ref, 'call'))
  );
  route('GET /item/:ref/whatsapp', (ctx, asked) =>
    redirect(asked.reply, { item: asked.params.ref }, itemLink(ctx, asked, asked.params.ref, 'whatsapp', asked.query))
  );
  route('GET /shop/:id/call', (ctx, asked) =>
    redirect(asked.reply, { shop: asked.params.id }, shopLink(ctx, asked, asked.params.id, 'call'))
  );
  route('GET /shop/:id/whatsapp', (ctx, asked) =>
    redirect(asked.reply, { shop: asked.params.id }, shopLink(ctx, asked, asked.params.id, 'whatsapp'))
  );
}
