import type { Channel } from '@marketplace/contract/contact/contactLinks';
import type { Context } from '../core/context';
import type { Visitor } from '../core/visitors';
import { countVisit } from '../listings/visits';

const COUNTERS = { call: 'callTaps', whatsapp: 'whatsappTaps' } as const;

export const countTap = (ctx: Context, visitor: Visitor, listingId: string, tap: { channel: Channel; deviceId?: string }): Promise<void> =>
  countVisit(ctx, visitor, listingId, COUNTERS[tap.channel], tap.deviceId);
