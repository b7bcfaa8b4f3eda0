import type { QueueFilter } from '@marketplace/contract/api/moderationFields';
import { create } from 'zustand';

/** A store, because on a phone each listing opens on a screen of its own, which must find the next in the same queue. */
export const useQueueFilter = create<QueueFilter>(() => ({}));

export const filterQueue = (change: QueueFilter): void => useQueueFilter.setState(change);
