import type { Shop } from '@marketplace/contract/api/shops';
import { instantText } from '@marketplace/contract/formats';
import type { Language } from '@marketplace/contract/language';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiClockOutline } from '@mdi/js';
import { fact } from './parts';

/** Says when a shop that is away will be back. */
export const absence = ({ awayUntil }: Shop, language: Language) =>
  awayUntil && fact(mdiClockOutline, translatorFor(language)('listings.away', { date: instantText(awayUntil, 'date', language) }));
