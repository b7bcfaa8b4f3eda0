import { z } from 'zod';
import { PRICING_MODES, REQUEST_KINDS, REQUEST_STATUSES } from '../business/serviceRules';
import { LIMITS } from '../limits';
import { ORDER_SIDES } from '../orders/orderStates';
import { nameKey } from '../text';
import type { Endpoints } from './endpoint';
import { byId, checkAmount, currency, futureInstant, id, line, minor, note, pageOf, pageQuery, paragraphs, problem } from './fields';
import { phone } from './phoneField';

const pricingMode = z.enum(PRICING_MODES);
const side = z.enum(ORDER_SIDES);

/** The price or the packages that the pricing mode does not use are dropped. */
export const serviceFields = z
  .object({
    title: line(LIMITS.titleMax, LIMITS.titleMin),
    description: paragraphs(LIMITS.descriptionMax).default(''),
    pricingMode,
    currency,
    priceMinor: minor.nullish(),
    packages: z
      .array(z.object({ name: line(LIMITS.nameMax, 1), priceMinor: minor }))
      .max(LIMITS.packagesPerService)
      .default([]),
  })
  .superRefine((fields, context) => {
    if (fields.pricingMode === 'fixed') checkAmount(context, ['priceMinor'], fields.priceMinor, fields.currency);
    if (fields.pricingMode !== 'packages') return;
    if (!fields.packages.length) context.addIssue({ code: 'custom', message: 'required', path: ['packages'] });
    const names = fields.packages.map(({ name }) => nameKey(name) || name);
    fields.packages.forEach(({ priceMinor }, index) => {
      checkAmount(context, ['packages', index, 'priceMinor'], priceMinor, fields.currency);
      const isRepeat = names.indexOf(names[index] ?? '') < index;
      if (isRepeat) context.addIssue({ code: 'custom', message: 'repeated', path: ['packages', index, 'name'] });
    });
  })
  .overwrite(fields => ({
    ...fields,
    priceMinor: fields.pricingMode === 'fixed' ? fields.priceMinor : null,
    packages: fields.pricingMode === 'packages' ? fields.packages : [],
  }));

const service = z.object({
  id: z.string(),
  shopId: z.string(),
  title: z.string(),
  description: z.string(),
  pricingMode,
  currency,
  priceMinor: z.int().nullable(),
  packages: z.array(z.object({ name: z.string(), priceMinor: z.int() })),
});
export type Service = z.output<typeof service>;

export const requestFields = z
  .object({
    serviceId: id,
    kind: z.enum(REQUEST_KINDS),
    slot: futureInstant.nullish(),
    packageName: line(LIMITS.nameMax).nullish(),
    message: note.default(''),
    /** Where the seller can call the client. */
    phone: phone.optional(),
    /** The price that the client saw. A booking is refused if it has changed. */
    expectedPriceMinor: minor.nullish(),
  })
  .refine(({ kind, slot }) => kind !== 'booking' || slot, { ...problem('required'), path: ['slot'] })
  .refine(({ kind, message }) => kind !== 'quote' || message, { ...problem('required'), path: ['message'] });

/** Title, package and price are the service's when the request was made. */
const serviceRequest = z.object({
  id: z.string(),
  /** Which side the caller is on. */
  side,
  serviceId: z.string(),
  title: z.string(),
  shopId: z.string(),
  shopName: z.string(),
  buyerId: z.string(),
  buyerName: z.string(),
  buyerDeleted: z.boolean(),
  kind: z.enum(REQUEST_KINDS),
  slot: z.string().nullable(),
  packageName: z.string().nullable(),
  priceMinor: z.int().nullable(),
  currency,
  message: z.string(),
  /** Null if the client gave none, or has deleted their account. */
  phone: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  invoiceId: z.string().nullable(),
  canClose: z.boolean(),
  createdAt: z.string(),
});
export type ServiceRequest = z.output<typeof serviceRequest>;

const access = 'user';

export const serviceEndpoints = {
  'POST /services': { summary: 'Publish a service', access, body: serviceFields, reply: service, creates: true },
  'GET /services/:id': { summary: 'A service', access: 'public', params: byId, reply: service },
  'PUT /services/:id': { summary: 'Replace a service', access, params: byId, body: serviceFields, reply: service },
  'DELETE /services/:id': { summary: 'Withdraw a service; its requests stay', access, params: byId },
  'GET /shops/:id/services': {
    summary: 'A shop’s services, oldest first',
    access: 'public',
    params: byId,
    query: pageQuery,
    reply: pageOf(service),
  },
  'POST /service-requests': {
    summary: 'Book a service, or ask for a quote',
    access,
    body: requestFields,
    reply: serviceRequest,
    creates: true,
  },
  'GET /service-requests': {
    summary: 'Requests sent, or with `side=seller` received, newest first',
    access,
    query: pageQuery.extend({ side: side.default('buyer') }),
    reply: pageOf(serviceRequest),
  },
  'GET /service-requests/:id': { summary: 'A request, for its client or its seller', access, params: byId, reply: serviceRequest },
  'POST /service-requests/:id/close': {
    summary: 'Cancel or decline a request on which nothing has been paid',
    access,
    params: byId,
    reply: serviceRequest,
  },
} satisfies Endpoints;
