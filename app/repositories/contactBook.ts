import type { ShopNumbers } from '@marketplace/contract/api/contact';
import type { Photo } from '@marketplace/contract/api/media';
import type { Channel } from '@marketplace/contract/contact/contactLinks';
import type { MessageListing } from '@marketplace/contract/contact/contactMessage';
import { createStore } from 'zustand/vanilla';
import { log } from '../utils/log';
import { personalValue } from './storedValue';

/** Enough of a listing to write about it or report it once it has gone. */
export interface ListingSnapshot extends MessageListing {
  version: number;
  shopId: string;
  photo?: Photo;
}

export interface Contacted {
  item: ListingSnapshot;
  shopName?: string;
  size?: string;
  channel: Channel;
  at: number;
}

/** Those stored by release 0.1.0 have no time. */
export type Tap = ({ listingId: string } | { shopId: string }) & { channel: Channel; at?: string };

/** Each list has its newest entry first. */
export interface ContactBook {
  shops: { id: string; numbers: ShopNumbers; fetchedAt: number }[];
  contacted: Contacted[];
  unsentTaps: Tap[];
}

const EMPTY: ContactBook = { shops: [], contacted: [], unsentTaps: [] };

// Stored outside the query cache, whose size limit would evict the numbers of a listing saved long ago.
const stored = personalValue<ContactBook>('contactBook');

export const contactBook = createStore<ContactBook>(() => EMPTY);

let lastStep = Promise.resolve();
const inTurn = (step: () => Promise<void>) => (lastStep = lastStep.then(step).catch(log.warn));

export const loadContactBook = (): Promise<void> => inTurn(async () => contactBook.setState((await stored.read()) ?? EMPTY));

/** Starts from what is stored, since another browser tab may have written since. */
export const changeContactBook = (change: (book: ContactBook) => Partial<ContactBook>): Promise<void> =>
  inTurn(async () => {
    const book = (await stored.read()) ?? EMPTY;
    contactBook.setState({ ...book, ...change(book) });
    await stored.write(contactBook.getState());
  });

export const eraseContactBook = (): Promise<void> =>
  inTurn(() => {
    contactBook.setState(EMPTY);
    return stored.clear();
  });
