import type { Channel } from '@marketplace/contract/contactLinks';
import { countVisit } from '../catalogue/visits';
import type { Context } from '../http/context';
import type { Visitor } from '../http/visitors';

const COUNTERS = { call: 'callTaps', whatsapp: 'whatsappTaps' } as const;

export const countTap = (ctx: Context, visitor: Visitor, listingId: string, tap: { channel: Channel; deviceId?: string }): Promise<void> =>
  countVisit(ctx, visitor, listingId, COUNTERS[tap.channel], tap.deviceId);
