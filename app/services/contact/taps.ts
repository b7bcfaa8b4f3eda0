import { serverNow } from '@marketplace/contract/clock';
import type { Channel } from '@marketplace/contract/contact/contactLinks';
import { changeContactBook, contactBook, type Contacted, type Tap } from '../../repositories/contactBook';
import { deviceId } from '../../repositories/deviceId';
import { CallFailure } from '../../utils/failure';
import type { ApiClient } from '../api/client';
import type { ContactTarget } from './contactTarget';

const MAX_ENTRIES = 50;

const subjectOf = (tap: Tap): string => ('listingId' in tap ? tap.listingId : tap.shopId);
const otherThan = (tap: Tap) => (other: Tap) => subjectOf(other) !== subjectOf(tap) || other.channel !== tap.channel;

/** The server counts a tap once a day, so sending one twice does no harm. */
export async function sendTaps(api: ApiClient): Promise<void> {
  for (const tap of contactBook.getState().unsentTaps) {
    try {
      await api.call('listingId' in tap ? 'POST /listings/:id/taps' : 'POST /shops/:id/taps', {
        refetchesNothing: true,
        params: { id: subjectOf(tap) },
        body: { channel: tap.channel, at: tap.at, deviceId: await deviceId() },
      });
    } catch (error) {
      if (!(error instanceof CallFailure) || error.isPassing) return;
    }
    await changeContactBook(({ unsentTaps }) => ({ unsentTaps: unsentTaps.filter(otherThan(tap)) }));
  }
}

export const rememberContacted = (entry: Contacted): Promise<void> =>
  changeContactBook(({ contacted }) => ({
    contacted: [entry, ...contacted.filter(({ item }) => item.id !== entry.item.id)].sort((a, b) => b.at - a.at).slice(0, MAX_ENTRIES),
  }));

export const forgetContacted = (listingId: string): Promise<void> =>
  changeContactBook(({ contacted }) => ({ contacted: contacted.filter(({ item }) => item.id !== listingId) }));

/** Adds the item to Recently contacted, and tells the server when the network allows. */
export async function recordTap(api: ApiClient, { shopId, shopName, item, size }: ContactTarget, channel: Channel): Promise<void> {
  const at = serverNow();
  const tap = { ...(item ? { listingId: item.id } : { shopId }), channel, at: new Date(at).toISOString() };
  if (item) await rememberContacted({ item, shopName, size, channel, at });
  await changeContactBook(({ unsentTaps }) => ({ unsentTaps: [tap, ...unsentTaps.filter(otherThan(tap))].slice(0, MAX_ENTRIES) }));
  await sendTaps(api);
}
