import type { ComponentType } from 'react';
import { useUnreadCount } from '../hooks/notices/useNotices';
import { useCartCount } from '../hooks/orders/useCart';
import type { ShopFilters } from '../hooks/shops/useShopScreen';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { deferredScreen } from '../screens/deferred';
import { ListingScreen } from '../screens/listings/ListingScreen';
import { ListingReportScreen, ShopReportScreen } from '../screens/moderation/reports/ReportLinkScreens';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { FavouritesScreen } from '../screens/saved/FavouritesScreen';
import { CategoryScreen } from '../screens/search/CategoryScreen';
import { HomeScreen } from '../screens/search/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ShopByHandleScreen, ShopScreen } from '../screens/shops/ShopScreen';

export interface Route<Params = unknown> {
  /** One of the website's own paths, which never collide with the API's: item/…, shop/…, s/…, browse…, sign-in, my/…, staff/… */
  path: string;
  screen: ComponentType;
  /** Anyone else is asked to sign in, at the same address. */
  needs?: 'account' | 'moderator';
  /** For a tab: the number on its icon. */
  useBadge?: () => number;
  /** Never set: it only carries the type. Parameters are part of the website's address, so they are strings. */
  params?: [Params];
}

// `void` spares TypeScript from inferring what a screen returns, which would depend on its parameters, and so on this table.
const route = <Params = undefined>(entry: Omit<Route, 'params' | 'screen'> & { screen: () => void }) => entry as Route<Params>;

declare global {
  /** Every screen's parameters. Global, because the hooks that navigate may not import from this folder. */
  type ScreenParams = { [Name in keyof typeof ROUTES]: NonNullable<(typeof ROUTES)[Name]['params']>[0] };
}

/**
 * Every screen. Those named in `TAB_NAMES` are tabs, and the others open on top of them. A screen imported here is part of the
 * website's first download, so use `deferredScreen` for any that visitors do not land on.
 */
export const ROUTES = {
  Home: route({ path: '', screen: HomeScreen }),
  Sell: route({ path: 'my/sell', screen: deferredScreen('SellScreen') }),
  Search: route<Record<string, string | undefined> | undefined>({ path: 'browse', screen: SearchScreen }),
  Account: route({ path: 'my/account', screen: AccountScreen, useBadge: useUnreadCount }),

  Category: route<Record<string, string | undefined> & { category: string }>({ path: 'browse/:category', screen: CategoryScreen }),
  Listing: route<{ ref: string }>({ path: 'item/:ref', screen: ListingScreen }),
  Comparables: route<{ ref: string }>({ path: 'item/:ref/prices', screen: deferredScreen('ComparablesScreen') }),
  Alerts: route({ path: 'my/alerts', screen: deferredScreen('AlertsScreen'), needs: 'account' }),
  Shop: route<{ id: string } & ShopFilters>({ path: 'shop/:id', screen: ShopScreen }),
  ShopByHandle: route<{ handle: string } & ShopFilters>({ path: 's/:handle', screen: ShopByHandleScreen }),
  Favourites: route<{ show?: string } | undefined>({ path: 'my/favourites', screen: FavouritesScreen, needs: 'account' }),

  /** The shared page on which a guest met the daily limit on numbers. */
  SignIn: route<{ item?: string; shop?: string; to?: 'report' } | undefined>({ path: 'sign-in', screen: deferredScreen('SignInScreen') }),
  Profile: route({ path: 'my/profile', screen: deferredScreen('ProfileScreen'), needs: 'account' }),
  Preferences: route({ path: 'my/settings', screen: deferredScreen('PreferencesScreen') }),
  MyListings: route<{ state?: string } | undefined>({ path: 'my/listings', screen: deferredScreen('MyListingsScreen'), needs: 'account' }),
  /** A listing's id, or that of a draft which only this device holds. */
  EditListing: route<{ id: string }>({ path: 'my/listings/:id/edit', screen: deferredScreen('EditListingScreen'), needs: 'account' }),
  /** `refs` lists, with commas, the listings that start ticked. */
  Status: route<{ refs?: string } | undefined>({ path: 'my/status', screen: deferredScreen('StatusScreen'), needs: 'account' }),
  Poster: route({ path: 'my/poster', screen: deferredScreen('PosterScreen'), needs: 'account' }),
  /** Without an id, the batch of "Many at once". */
  Batch: route<{ id?: string } | undefined>({ path: 'my/sell/many', screen: deferredScreen('BatchScreen'), needs: 'account' }),
  Contacted: route({ path: 'my/contacted', screen: deferredScreen('ContactedScreen') }),
  Taps: route({ path: 'my/contacts', screen: deferredScreen('TapsScreen'), needs: 'account' }),
  Visits: route({ path: 'my/visits', screen: deferredScreen('VisitsScreen'), needs: 'account' }),
  ShopSettings: route({ path: 'my/shop', screen: deferredScreen('ShopSettingsScreen'), needs: 'account' }),
  Notices: route({ path: 'my/notices', screen: deferredScreen('NoticesScreen'), needs: 'account' }),

  ListingReport: route<{ ref: string; version?: string }>({ path: 'item/:ref/report', screen: ListingReportScreen }),
  ShopReport: route<{ id: string }>({ path: 'shop/:id/report', screen: ShopReportScreen }),
  OwnReports: route({ path: 'my/reports', screen: deferredScreen('OwnReportsScreen'), needs: 'account' }),
  NumberCheck: route({ path: 'my/number-check', screen: deferredScreen('NumberCheckScreen'), needs: 'account' }),
  BlockedShops: route({ path: 'my/blocked', screen: deferredScreen('BlockedShopsScreen'), needs: 'account' }),
  Decisions: route({ path: 'my/decisions', screen: deferredScreen('DecisionsScreen'), needs: 'account' }),
  Moderation: route<{ section?: string; id?: string } | undefined>({
    path: 'staff/:section?/:id?',
    screen: deferredScreen('ModerationScreen'),
    needs: 'moderator',
  }),
  Cart: route({ path: 'my/cart', screen: deferredScreen('CartScreen'), needs: 'account', useBadge: useCartCount }),
  Checkout: route({ path: 'my/checkout', screen: deferredScreen('CheckoutScreen'), needs: 'account' }),
  /** `among` lists, with commas, the orders of a checkout that made several. */
  Payment: route<{ id: string; among?: string }>({ path: 'my/orders/:id/pay', screen: deferredScreen('PaymentScreen'), needs: 'account' }),
  Orders: route<{ side?: string } | undefined>({ path: 'my/orders', screen: deferredScreen('OrdersScreen'), needs: 'account' }),
  Order: route<{ id: string }>({ path: 'my/orders/:id', screen: deferredScreen('OrderScreen'), needs: 'account' }),
  RefusedBuyers: route({ path: 'my/refused-buyers', screen: deferredScreen('RefusedBuyersScreen'), needs: 'account' }),

  Business: route({ path: 'my/business', screen: deferredScreen('BusinessScreen'), needs: 'account' }),
  OwnServices: route({ path: 'my/services', screen: deferredScreen('OwnServicesScreen'), needs: 'account' }),
  /** Without an id, a new service. */
  ServiceEditor: route<{ id?: string } | undefined>({
    path: 'my/services/editor',
    screen: deferredScreen('ServiceEditorScreen'),
    needs: 'account',
  }),
  Service: route<{ id: string }>({ path: 'my/book/:id', screen: deferredScreen('ServiceScreen') }),
  ServiceRequests: route<{ side?: string } | undefined>({
    path: 'my/requests',
    screen: deferredScreen('ServiceRequestsScreen'),
    needs: 'account',
  }),
  ServiceRequest: route<{ id: string }>({ path: 'my/requests/:id', screen: deferredScreen('ServiceRequestScreen'), needs: 'account' }),
  Invoices: route({ path: 'my/invoices', screen: deferredScreen('InvoicesScreen'), needs: 'account' }),
  NewInvoice: route<{ requestId?: string; orderId?: string; replaces?: string } | undefined>({
    path: 'my/invoices/new',
    screen: deferredScreen('NewInvoiceScreen'),
    needs: 'account',
  }),
  Invoice: route<{ id: string }>({ path: 'my/invoices/:id', screen: deferredScreen('InvoiceScreen'), needs: 'account' }),
  Receipts: route({ path: 'my/payments', screen: deferredScreen('ReceiptsScreen'), needs: 'account' }),
  Payouts: route({ path: 'my/payouts', screen: deferredScreen('PayoutsScreen'), needs: 'account' }),
  Expenses: route({ path: 'my/expenses', screen: deferredScreen('ExpensesScreen'), needs: 'account' }),
  NewExpense: route({ path: 'my/expenses/new', screen: deferredScreen('NewExpenseScreen'), needs: 'account' }),
  StillAvailable: route({ path: 'my/availability', screen: deferredScreen('StillAvailableScreen'), needs: 'account' }),
  Stock: route({ path: 'my/stock', screen: deferredScreen('StockScreen'), needs: 'account' }),
  Promotions: route({ path: 'my/promotions', screen: deferredScreen('PromotionsScreen'), needs: 'account' }),
  NewPromotion: route({ path: 'my/promotions/new', screen: deferredScreen('NewPromotionScreen'), needs: 'account' }),

  NotFound: route({ path: '*', screen: NotFoundScreen }),
};
