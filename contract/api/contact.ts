import { z } from 'zod';
import { CHANNELS } from '../contact/contactLinks';
import { QUESTION_IDS } from '../contact/contactMessage';
import type { Endpoints } from './endpoint';
import { byId, byListingId, id, listingId } from './fields';

const numbers = z.object({ callPhone: z.string().nullable(), whatsappPhone: z.string().nullable() });

/** The only reply that holds a seller's numbers. They are in E.164; `written` has them grouped for reading. */
const shopNumbers = numbers.extend({ written: numbers });
export type ShopNumbers = z.output<typeof shopNumbers>;

const fromListingPage = { access: 'public', params: z.object({ ref: listingId }) } as const;

export const contactEndpoints = {
  'GET /listings/:id/contact': {
    summary: 'The seller’s numbers; both are null once the item is sold',
    access: 'public',
    params: byListingId,
    reply: shopNumbers,
  },
  'GET /shops/:id/contact': { summary: 'A shop’s numbers', access: 'public', params: byId, reply: shopNumbers },
  'POST /listings/:id/taps': {
    summary: 'Count a tap on Call or WhatsApp, once a person a day',
    access: 'public',
    params: byListingId,
    /** `deviceId` tells apart the guests who share an address. */
    body: z.object({ channel: z.enum(CHANNELS), deviceId: id.optional() }),
  },
  'GET /item/:ref/call': { ...fromListingPage, summary: 'Redirect to the dialer, for pages without JavaScript' },
  'GET /item/:ref/whatsapp': {
    ...fromListingPage,
    summary: 'Redirect to WhatsApp with the message, for pages without JavaScript',
    query: z.object({ ask: z.enum(QUESTION_IDS).optional(), size: id.optional() }),
  },
  'GET /shop/:id/call': { summary: 'Redirect to the dialer, from a shop’s page', access: 'public', params: byId },
  'GET /shop/:id/whatsapp': { summary: 'Redirect to WhatsApp, from a shop’s page', access: 'public', params: byId },
} satisfies Endpoints;
