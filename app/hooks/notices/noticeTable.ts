import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { actionOf, type ReportReason } from '@marketplace/contract/moderation/reporting';
import { mdiAlertOctagonOutline, mdiCalendarCheckOutline, mdiFlagCheckered, mdiPhone, mdiShieldCheckOutline, mdiTagOutline } from '@mdi/js';
import { t } from 'i18next';
import type { Tone } from '../../utils/theme';
import { alertNotice } from '../alerts/alertNotice';
import { orderNotice } from '../orders/orderNotice';
import type { Destination } from '../useGo';

export interface NoticeMeaning {
  text: string;
  /** A second line in the stored list, such as a moderator's note. */
  detail?: string | null;
  icon: string;
  tone?: Tone;
  /** The screen that the notice opens. */
  opens?: Destination;
  /** A next step, offered as a button. */
  offer?: { label: string; opens: Destination };
}

type Wording<Event> = (event: Event, cdfPerUsd?: number) => NoticeMeaning;
type Table = { [Type in NoticeEvent['type']]: Wording<Extract<NoticeEvent, { type: Type }>> };

const reasonAndNote = (reason: ReportReason | undefined, note: string | null) =>
  [reason && t('reports.because', { reason: t(`reports.reason.${reason}`) }), note].filter(Boolean).join('\n');

const NOTICES: Table = {
  'listing.state': ({ id, title, state, modNote, decisionId, reason }) => ({
    text: t(`notices.listing.${state}`, { title }),
    detail: reasonAndNote(reason, modNote),
    icon: mdiTagOutline,
    tone: state === 'live' ? 'success' : state === 'needs_fix' || state === 'removed' ? 'warning' : 'info',
    opens: decisionId ? ['Decisions'] : state === 'needs_fix' ? ['EditListing', { id }] : ['MyListings', { state }],
    offer: state === 'live' ? { label: t('sharing.offer'), opens: ['Status', { refs: id }] } : undefined,
  }),
  'shop.decision': ({ title, action, reason, note }) => ({
    text: t('reports.decisionNotice', { action: t(`reports.action.${action}`), title }),
    detail: reasonAndNote(reason, note),
    icon: mdiShieldCheckOutline,
    tone: action === 'verify' || action === 'reverse' ? 'success' : 'warning',
    opens: ['Decisions'],
  }),
  'shop.warning': ({ shopName, warning, lifted, orderId, requestId = '' }) => ({
    text: t(`reports.warningNotice.${lifted ? 'lifted' : warning}`, { name: shopName }),
    detail: lifted ? null : t('reports.warningAdvice'),
    icon: lifted ? mdiShieldCheckOutline : mdiAlertOctagonOutline,
    tone: lifted ? 'success' : 'danger',
    opens: orderId ? ['Order', { id: orderId }] : ['ServiceRequest', { id: requestId }],
  }),
  'shop.closed': orderNotice,
  'request.status': ({ requestId, title, kind, status, accountGone }) => ({
    text: t(`business.requests.notices.${status === 'open' ? kind : status}`, { title }),
    detail: accountGone && t('reports.accountGone'),
    icon: mdiCalendarCheckOutline,
    tone: status === 'paid' ? 'success' : status === 'closed' ? 'warning' : 'info',
    opens: ['ServiceRequest', { id: requestId }],
  }),
  'invoice.corrected': ({ invoiceId, document, number, shopName, note }) => ({
    text: t(`business.corrected.${document}`, { shopName, number }),
    detail: note,
    icon: mdiAlertOctagonOutline,
    tone: 'warning',
    opens: ['Invoice', { id: invoiceId }],
  }),
  'call.requested': ({ title }) => ({ text: t('contact.callRequested', { title }), icon: mdiPhone, opens: ['Taps'] }),
  'report.decided': ({ title, outcome, targetType }) => ({
    text: t('reports.decided', { title, outcome: t(`reports.outcome.${actionOf(outcome, targetType)}`).toLowerCase() }),
    icon: mdiFlagCheckered,
    opens: ['OwnReports'],
  }),
  'prices.approved': ({ count }) => ({
    text: t('notices.pricesApproved', { count }),
    icon: mdiTagOutline,
    tone: 'success',
    opens: ['MyListings', { state: 'live' }],
  }),
  'listings.unconfirmed': ({ count }) => ({ text: t('notices.unconfirmed', { count }), icon: mdiTagOutline, opens: ['StillAvailable'] }),
  'order.status': orderNotice,
  'order.payment': orderNotice,
  'alert.search': alertNotice,
  'alert.price': alertNotice,
  'alert.shop': alertNotice,
  'order.transfer': orderNotice,
};

/** Nothing for a kind of event that a newer server sends and this build does not know. */
export const meaningOf = (event: NoticeEvent, cdfPerUsd?: number): NoticeMeaning | undefined =>
  (NOTICES[event.type] as Wording<NoticeEvent> | undefined)?.(event, cdfPerUsd);
