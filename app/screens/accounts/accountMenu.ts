import type { User } from '@marketplace/contract/api/accounts';
import {
  mdiBellCheckOutline,
  mdiBellOutline,
  mdiCalendarCheckOutline,
  mdiChartBoxOutline,
  mdiCogOutline,
  mdiFlagOutline,
  mdiGavel,
  mdiShieldCheckOutline,
  mdiPhone,
  mdiPhoneOutgoingOutline,
  mdiStoreEditOutline,
  mdiPackageVariantClosed,
  mdiTruckOutline,
  mdiViewListOutline,
  mdiHeartOutline,
  mdiStorefrontOutline,
  mdiWhatsapp,
  mdiShieldSearch,
} from '@mdi/js';
import type { ParseKeys } from 'i18next';
import { useWaitingTotal } from '../../hooks/moderation/useWaiting';
import { useUnreadCount } from '../../hooks/notices/useNotices';
import type { Destination } from '../../hooks/useGo';

export const MENU_SECTIONS = ['moderation', 'buying', 'selling', 'general'] as const;

export interface MenuEntry {
  label: ParseKeys;
  icon: string;
  opens: Destination | ((user: User | null) => Destination);
  /** By default, anyone signed in. */
  shownTo?: 'everyone' | 'seller' | 'moderator';
  useBadge?: () => number;
}

export const ACCOUNT_MENU: Record<(typeof MENU_SECTIONS)[number], MenuEntry[]> = {
  moderation: [
    // Moderators' tools.
    { label: 'moderation.title', icon: mdiGavel, opens: ['Moderation'], shownTo: 'moderator', useBadge: useWaitingTotal },
  ],
  buying: [
    // What a buyer keeps and follows.
    { label: 'saved.title', icon: mdiHeartOutline, opens: ['Favourites'] },
    { label: 'alerts.title', icon: mdiBellCheckOutline, opens: ['Alerts'] },
    { label: 'reports.numberCheck', icon: mdiShieldSearch, opens: ['NumberCheck'], shownTo: 'everyone' },
    { label: 'reports.mine', icon: mdiFlagOutline, opens: ['OwnReports'] },
    { label: 'orders.title', icon: mdiPackageVariantClosed, opens: ['Orders'] },
    { label: 'contact.recent', icon: mdiPhoneOutgoingOutline, opens: ['Contacted'], shownTo: 'everyone' },
    { label: 'business.requests.title', icon: mdiCalendarCheckOutline, opens: ['ServiceRequests'] },
  ],
  selling: [
    // A seller's shop and business.
    { label: 'business.title', icon: mdiChartBoxOutline, opens: ['Business'], shownTo: 'seller' },
    { label: 'selling.mine.title', icon: mdiViewListOutline, opens: ['MyListings'], shownTo: 'seller' },
    { label: 'contact.received', icon: mdiPhone, opens: ['Taps'], shownTo: 'seller' },
    { label: 'orders.sides.seller', icon: mdiTruckOutline, opens: ['Orders', { side: 'seller' }], shownTo: 'seller' },
    { label: 'shops.page.mine', icon: mdiStorefrontOutline, opens: user => ['Shop', { id: user?.shopId ?? '' }], shownTo: 'seller' },
    { label: 'sharing.title', icon: mdiWhatsapp, opens: ['Status'], shownTo: 'seller' },
    { label: 'shops.edit', icon: mdiStoreEditOutline, opens: ['ShopSettings'], shownTo: 'seller' },
    { label: 'reports.decisions', icon: mdiShieldCheckOutline, opens: ['Decisions'], shownTo: 'seller' },
  ],
  general: [
    { label: 'notices.title', icon: mdiBellOutline, opens: ['Notices'], useBadge: useUnreadCount },
    { label: 'accounts.settings', icon: mdiCogOutline, opens: ['Preferences'], shownTo: 'everyone' },
  ],
};

export function isShown({ shownTo }: MenuEntry, user: User | null): boolean {
  if (shownTo === 'seller') return Boolean(user?.shopId);
  if (shownTo === 'moderator') return user?.role === 'moderator';
  return shownTo === 'everyone' || user !== null;
}
