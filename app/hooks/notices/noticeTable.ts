import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { mdiTagOutline } from '@mdi/js';
import { t } from 'i18next';
import type { Tone } from '../../utils/theme';
import type { Destination } from '../useGo';

export interface NoticeMeaning {
  text: string;
  /** A second line in the stored list, such as a moderator's note. */
  detail?: string | null;
  icon: string;
  tone?: Tone;
  /** The screen that the notice opens. */
  opens?: Destination;
  /** The API paths that the event makes out of date. */
  refreshes: string[];
}

type Table = { [Type in NoticeEvent['type']]: (event: Extract<NoticeEvent, { type: Type }>) => NoticeMeaning };

const NOTICES: Table = {
  'listing.state': ({ id, title, state, modNote }) => ({
    text: t(`notices.listing.${state}`, { title }),
    detail: modNote,
    icon: mdiTagOutline,
    tone: state === 'live' ? 'success' : state === 'needs_fix' || state === 'removed' ? 'warning' : 'info',
    refreshes: ['/me/listings', `/listings/${id}`],
  }),
};

/** Nothing for a kind of event that a newer server sends and this build does not know. */
export const meaningOf = (event: NoticeEvent): NoticeMeaning | undefined =>
  (NOTICES[event.type] as ((event: NoticeEvent) => NoticeMeaning) | undefined)?.(event);
