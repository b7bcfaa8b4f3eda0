import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../language';
import type { Endpoints } from './endpoint';
import { byId, listingId } from './fields';

const query = z.object({ language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE) });

export const sharingEndpoints = {
  'GET /item/:ref/status.jpg': {
    summary: 'A live listing as a 9:16 picture, for a WhatsApp status',
    access: 'public',
    params: z.object({ ref: listingId }),
    query,
  },
  'GET /shop/:id/poster.jpg': { summary: 'An A4 poster with the shop’s address and its QR code', access: 'public', params: byId, query },
} satisfies Endpoints;
