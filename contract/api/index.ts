import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { alertEndpoints } from './alerts';
import { businessEndpoints } from './business';
import { contactEndpoints } from './contact';
import { listingEndpoints } from './listings';
import { mediaEndpoints } from './media';
import { moderationEndpoints } from './moderation';
import { noticeEndpoints } from './notices';
import { orderEndpoints } from './orders';
import { postEndpoints } from './posts';
import { priceEditEndpoints } from './priceEdits';
import { priceEndpoints } from './prices';
import { refusedBuyerEndpoints } from './refusedBuyers';
import { reportEndpoints } from './reports';
import { savedEndpoints } from './saved';
import { screeningEndpoints } from './screening';
import { searchEndpoints } from './search';
import { serviceEndpoints } from './services';
import { sharingEndpoints } from './sharing';
import { shopEndpoints } from './shops';
import { staffEndpoints } from './staff';
import { systemEndpoints } from './system';
import { transferEndpoints } from './transfers';
import { upkeepEndpoints } from './upkeep';

/** The whole API. The server's routes, the OpenAPI document and the app's client all come from it. */
export const API = {
  ...systemEndpoints,
  ...noticeEndpoints,
  ...mediaEndpoints,
  ...accountEndpoints,
  ...staffEndpoints,
  ...shopEndpoints,
  ...listingEndpoints,
  ...upkeepEndpoints,
  ...priceEditEndpoints,
  ...searchEndpoints,
  ...postEndpoints,
  ...priceEndpoints,
  ...savedEndpoints,
  ...alertEndpoints,
  ...contactEndpoints,
  ...sharingEndpoints,
  ...orderEndpoints,
  ...transferEndpoints,
  ...refusedBuyerEndpoints,
  ...serviceEndpoints,
  ...businessEndpoints,
  ...reportEndpoints,
  ...screeningEndpoints,
  ...moderationEndpoints,
};

export type Api = typeof API;
export type Call = keyof Api;

type Part = 'params' | 'query' | 'body' | 'reply';

/** A part of a call as the client sends it. */
export type Sent<C extends Call, P extends Part> = Api[C] extends Record<P, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;
/** A part of a call once read by its schema. */
export type Parsed<C extends Call, P extends Part> =
  Api[C] extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
export type Reply<C extends Call> = Parsed<C, 'reply'>;
