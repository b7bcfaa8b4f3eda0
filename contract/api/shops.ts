import { z } from 'zod';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { tidyHandle } from '../shops/handles';
import { WEEKDAYS } from '../shops/openingHours';
import type { Endpoints } from './endpoint';
import { byId, displayName, line, paragraphs, problem } from './fields';
import { phone, phoneCode } from './phoneField';

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** See `OpeningHours`. */
const openingHours = z.object({
  days: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .overwrite(days => WEEKDAYS.filter(day => days.includes(day))),
  opens: timeOfDay,
  closes: timeOfDay,
});

/** Holds no phone number: those come only from the contact calls. */
export const shop = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  /** Its page is also at `/s/:handle`. Null only for a short while after an upgrade. */
  handle: z.string().nullable(),
  /** False while the handle is the proposed one, which its owner may replace once. */
  handleChosen: z.boolean(),
  city: z.string(),
  description: z.string(),
  /** The market, street or stall. */
  stall: z.string(),
  hours: openingHours.nullable(),
  /** The period within which its owner last used the app. Null if that is not known. */
  lastActive: z.enum(['day', 'week', 'month', 'earlier']).nullable(),
  avatarUrl: z.string().nullable(),
  verified: z.boolean(),
  sample: z.boolean(),
  suspended: z.boolean(),
  /** There while the shop is away: its goods are out of lists, and cannot be ordered. */
  awayUntil: z.string().optional(),
  followerCount: z.int(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  hasCallPhone: z.boolean(),
  hasWhatsappPhone: z.boolean(),
  createdAt: z.string(),
});
export type Shop = z.output<typeof shop>;

const handle = line(LIMITS.queryMax, 1)
  .overwrite(tidyHandle)
  .regex(/^[a-z\d-]*$/, problem('handle_characters'))
  .min(LIMITS.handleMin)
  .max(LIMITS.handleMax)
  .meta({ minLength: LIMITS.handleMin, maxLength: LIMITS.handleMax });

/** A number other than the sign-in number comes with the code that was sent to it. */
export const shopFields = z.object({
  name: displayName,
  handle: handle.optional(),
  description: paragraphs(LIMITS.shopDescriptionMax).optional(),
  stall: line(LIMITS.stallMax).optional(),
  hours: openingHours.nullish(),
  callPhone: phone.nullish(),
  callPhoneCode: phoneCode.optional(),
  whatsappPhone: phone.nullish(),
  whatsappPhoneCode: phoneCode.optional(),
});

export const shopEndpoints = {
  'POST /shops': { summary: 'Open a shop', access: 'user', body: shopFields, reply: shop, creates: true },
  'POST /shops/number-code': {
    summary: 'Send the SMS code that lets a shop show a number other than the sign-in number',
    access: 'user',
    body: z.object({ phone, language: z.enum(LANGUAGES).default('fr') }),
    reply: z.object({ phone: z.string(), expiresIn: z.int() }),
  },
  'GET /shops/:id': { summary: 'A shop’s public profile', access: 'public', params: byId, reply: shop },
  'GET /shops/by-handle/:handle': {
    summary: 'The id of the shop that has, or had, this handle',
    access: 'public',
    params: z.object({ handle: line(LIMITS.queryMax, 1) }),
    reply: shop.pick({ id: true }),
  },
  'PATCH /shops/:id': {
    summary: 'Change a shop’s details; null removes a number. A handle can be chosen once',
    access: 'user',
    params: byId,
    body: shopFields.partial(),
    reply: shop,
  },
} satisfies Endpoints;
