import type { ReportReason } from './reporting';

/** Notes that a moderator picks, and that reach the seller in the seller's language. */
export const READY_NOTES = [
  'unclear_photo',
  'own_photo',
  'real_price',
  'more_detail',
  'no_contact',
  'money_first',
  'scam',
  'forbidden',
  'duplicate',
] as const;
export type ReadyNote = (typeof READY_NOTES)[number];

/** By the decision that they go with. */
export const READY_NOTES_FOR: Partial<Record<string, ReadyNote[]>> = {
  needs_fix: ['unclear_photo', 'own_photo', 'real_price', 'more_detail', 'no_contact', 'money_first'],
  reject: ['scam', 'forbidden', 'duplicate'],
  remove: ['scam', 'forbidden', 'duplicate'],
  remove_service: ['scam', 'forbidden'],
  suspend: ['scam', 'forbidden'],
};

/** The reason that a note gives to a removal or a suspension. */
export const REASON_OF_NOTE: Partial<Record<ReadyNote, ReportReason>> = { scam: 'scam', forbidden: 'prohibited', duplicate: 'other' };
