import { serverNow } from '@marketplace/contract/clock';
import { changeContactBook, contactBook, type Contacted, type Tap } from '../../repositories/contactBook';
import { deviceId } from '../../repositories/deviceId';
import { CallFailure } from '../../utils/failure';
import type { ApiClient } from '../api/client';

const MAX_ENTRIES = 50;

const otherThan = (tap: Tap) => (other: Tap) => other.listingId !== tap.listingId || other.channel !== tap.channel;

/** The server counts a tap once a day, so sending one twice does no harm. */
export async function sendTaps(api: ApiClient): Promise<void> {
  for (const tap of contactBook.getState().unsentTaps) {
    try {
      await api.call('POST /listings/:id/taps', {
        refetchesNothing: true,
        params: { id: tap.listingId },
        body: { channel: tap.channel, deviceId: await deviceId() },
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
export async function recordTap(api: ApiClient, entry: Omit<Contacted, 'at'>): Promise<void> {
  const tap = { listingId: entry.item.id, channel: entry.channel };
  await rememberContacted({ ...entry, at: serverNow() });
  await changeContactBook(({ unsentTaps }) => ({ unsentTaps: [tap, ...unsentTaps.filter(otherThan(tap))].slice(0, MAX_ENTRIES) }));
  await sendTaps(api);
}
