import type { ComponentType } from 'react';
import { useUnreadCount } from '../hooks/notices/useNotices';
import { useCartCount } from '../hooks/orders/useCart';
import type { ShopFilters } from '../hooks/shops/useShopScreen';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { deferredScreen, type Deferred } from '../screens/deferred';
import { ListingScreen } from '../screens/listings/ListingScreen';
import { SellScreen } from '../screens/listings/selling/SellScreen';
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
  screen: ComponentType & Partial<Deferred>;
  /** Anyone else is asked to sign in, at the same address. */
  needs?: 'account' | 'moderator';
  /** For a tab: the number on its icon. */
  useBadge?: () => number;
  /** Never set: it only carries the type. Parameters are part of the website's address, so they are strings. */
  params?: [Params];
}

// `void` spares TypeScript from inferring what a screen returns, which would depend on its parameters, and so on this table.
const route = <Params = undefined>(entry: Omit<Route, 'params' | 'screen'> & { screen: (props: object) => void }) => entry as Route<Params>;

const draftScreens = () => import('../screens/listings/selling/draftScreens');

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
  Sell: route({ path: 'my/sell', screen: SellScreen }),
  Search: route<Record<string, string | undefined> | undefined>({ path: 'browse', screen: SearchScreen }),
  Account: route({ path: 'my/account', screen: AccountScreen, useBadge: useUnreadCount }),

  Category: route<Record<string, string | undefined> & { category: string }>({ path: 'browse/:category', screen: CategoryScreen }),
  Listing: route<{ ref: string }>({ path: 'item/:ref', screen: ListingScreen }),
  Comparables: route<{ ref: string }>({
    path: 'item/:ref/prices',
    screen: deferredScreen(() => import('../screens/prices/ComparablesScreen'), 'ComparablesScreen'),
  }),
  Alerts: route({
    path: 'my/alerts',
    screen: deferredScreen(() => import('../screens/alerts/AlertsScreen'), 'AlertsScreen'),
    needs: 'account',
  }),
  Shop: route<{ id: string } & ShopFilters>({ path: 'shop/:id', screen: ShopScreen }),
  ShopByHandle: route<{ handle: string } & ShopFilters>({ path: 's/:handle', screen: ShopByHandleScreen }),
  Favourites: route<{ show?: string } | undefined>({ path: 'my/favourites', screen: FavouritesScreen, needs: 'account' }),

  /** The shared page on which a guest met the daily limit on numbers. */
  SignIn: route<{ item?: string; shop?: string; to?: 'report' } | undefined>({
    path: 'sign-in',
    screen: deferredScreen(() => import('../screens/accounts/signIn/SignInScreen'), 'SignInScreen'),
  }),
  Profile: route({
    path: 'my/profile',
    screen: deferredScreen(() => import('../screens/accounts/ProfileScreen'), 'ProfileScreen'),
    needs: 'account',
  }),
  Preferences: route({
    path: 'my/settings',
    screen: deferredScreen(() => import('../screens/accounts/PreferencesScreen'), 'PreferencesScreen'),
  }),
  MyListings: route<{ state?: string } | undefined>({
    path: 'my/listings',
    screen: deferredScreen(draftScreens, 'MyListingsScreen'),
    needs: 'account',
  }),
  /** A listing's id, or that of a draft which only this device holds. */
  EditListing: route<{ id: string }>({
    path: 'my/listings/:id/edit',
    screen: deferredScreen(draftScreens, 'EditListingScreen'),
    needs: 'account',
  }),
  /** `refs` lists, with commas, the listings that start ticked. */
  Status: route<{ refs?: string } | undefined>({
    path: 'my/status',
    screen: deferredScreen(() => import('../screens/sharing/StatusScreen'), 'StatusScreen'),
    needs: 'account',
  }),
  Poster: route({
    path: 'my/poster',
    screen: deferredScreen(() => import('../screens/sharing/PosterScreen'), 'PosterScreen'),
    needs: 'account',
  }),
  /** Without an id, the batch of "Many at once". */
  Batch: route<{ id?: string } | undefined>({
    path: 'my/sell/many',
    screen: deferredScreen(draftScreens, 'BatchScreen'),
    needs: 'account',
  }),
  Contacted: route({ path: 'my/contacted', screen: deferredScreen(() => import('../screens/contact/ContactedScreen'), 'ContactedScreen') }),
  Taps: route({
    path: 'my/contacts',
    screen: deferredScreen(() => import('../screens/contact/seller/TapsScreen'), 'TapsScreen'),
    needs: 'account',
  }),
  Visits: route({
    path: 'my/visits',
    screen: deferredScreen(() => import('../screens/contact/seller/VisitsScreen'), 'VisitsScreen'),
    needs: 'account',
  }),
  ShopSettings: route({
    path: 'my/shop',
    screen: deferredScreen(() => import('../screens/shops/ShopSettingsScreen'), 'ShopSettingsScreen'),
    needs: 'account',
  }),
  Notices: route({
    path: 'my/notices',
    screen: deferredScreen(() => import('../screens/notices/NoticesScreen'), 'NoticesScreen'),
    needs: 'account',
  }),

  ListingReport: route<{ ref: string; version?: string }>({ path: 'item/:ref/report', screen: ListingReportScreen }),
  ShopReport: route<{ id: string }>({ path: 'shop/:id/report', screen: ShopReportScreen }),
  OwnReports: route({
    path: 'my/reports',
    screen: deferredScreen(() => import('../screens/moderation/reports/OwnReportsScreen'), 'OwnReportsScreen'),
    needs: 'account',
  }),
  NumberCheck: route({
    path: 'my/number-check',
    screen: deferredScreen(() => import('../screens/moderation/reports/NumberCheckScreen'), 'NumberCheckScreen'),
    needs: 'account',
  }),
  BlockedShops: route({
    path: 'my/blocked',
    screen: deferredScreen(() => import('../screens/moderation/reports/BlockedShopsScreen'), 'BlockedShopsScreen'),
    needs: 'account',
  }),
  Decisions: route({
    path: 'my/decisions',
    screen: deferredScreen(() => import('../screens/moderation/reports/DecisionsScreen'), 'DecisionsScreen'),
    needs: 'account',
  }),
  Moderation: route<{ section?: string; id?: string } | undefined>({
    path: 'staff/:section?/:id?',
    screen: deferredScreen(() => import('../screens/moderation/ModerationScreen'), 'ModerationScreen'),
    needs: 'moderator',
  }),
  Cart: route({
    path: 'my/cart',
    screen: deferredScreen(() => import('../screens/orders/CartScreen'), 'CartScreen'),
    needs: 'account',
    useBadge: useCartCount,
  }),
  Checkout: route({
    path: 'my/checkout',
    screen: deferredScreen(() => import('../screens/orders/CheckoutScreen'), 'CheckoutScreen'),
    needs: 'account',
  }),
  /** `among` lists, with commas, the orders of a checkout that made several. */
  Payment: route<{ id: string; among?: string }>({
    path: 'my/orders/:id/pay',
    screen: deferredScreen(() => import('../screens/orders/PaymentScreen'), 'PaymentScreen'),
    needs: 'account',
  }),
  Orders: route<{ side?: string } | undefined>({
    path: 'my/orders',
    screen: deferredScreen(() => import('../screens/orders/OrdersScreen'), 'OrdersScreen'),
    needs: 'account',
  }),
  Order: route<{ id: string }>({
    path: 'my/orders/:id',
    screen: deferredScreen(() => import('../screens/orders/OrderScreen'), 'OrderScreen'),
    needs: 'account',
  }),
  RefusedBuyers: route({
    path: 'my/refused-buyers',
    screen: deferredScreen(() => import('../screens/orders/RefusedBuyersScreen'), 'RefusedBuyersScreen'),
    needs: 'account',
  }),

  Business: route({
    path: 'my/business',
    screen: deferredScreen(() => import('../screens/business/BusinessScreen'), 'BusinessScreen'),
    needs: 'account',
  }),
  OwnServices: route({
    path: 'my/services',
    screen: deferredScreen(() => import('../screens/business/services/OwnServicesScreen'), 'OwnServicesScreen'),
    needs: 'account',
  }),
  /** Without an id, a new service. */
  ServiceEditor: route<{ id?: string } | undefined>({
    path: 'my/services/editor',
    screen: deferredScreen(() => import('../screens/business/services/ServiceEditorScreen'), 'ServiceEditorScreen'),
    needs: 'account',
  }),
  Service: route<{ id: string }>({
    path: 'my/book/:id',
    screen: deferredScreen(() => import('../screens/business/services/ServiceScreen'), 'ServiceScreen'),
  }),
  ServiceRequests: route<{ side?: string } | undefined>({
    path: 'my/requests',
    screen: deferredScreen(() => import('../screens/business/services/ServiceRequestsScreen'), 'ServiceRequestsScreen'),
    needs: 'account',
  }),
  ServiceRequest: route<{ id: string }>({
    path: 'my/requests/:id',
    screen: deferredScreen(() => import('../screens/business/services/ServiceRequestScreen'), 'ServiceRequestScreen'),
    needs: 'account',
  }),
  Invoices: route({
    path: 'my/invoices',
    screen: deferredScreen(() => import('../screens/business/books/InvoicesScreen'), 'InvoicesScreen'),
    needs: 'account',
  }),
  NewInvoice: route<{ requestId?: string; orderId?: string; replaces?: string } | undefined>({
    path: 'my/invoices/new',
    screen: deferredScreen(() => import('../screens/business/books/NewInvoiceScreen'), 'NewInvoiceScreen'),
    needs: 'account',
  }),
  Invoice: route<{ id: string }>({
    path: 'my/invoices/:id',
    screen: deferredScreen(() => import('../screens/business/books/InvoiceScreen'), 'InvoiceScreen'),
    needs: 'account',
  }),
  Receipts: route({
    path: 'my/payments',
    screen: deferredScreen(() => import('../screens/business/books/ReceiptsScreen'), 'ReceiptsScreen'),
    needs: 'account',
  }),
  Payouts: route({
    path: 'my/payouts',
    screen: deferredScreen(() => import('../screens/orders/transfers/PayoutsScreen'), 'PayoutsScreen'),
    needs: 'account',
  }),
  Expenses: route({
    path: 'my/expenses',
    screen: deferredScreen(() => import('../screens/business/books/ExpensesScreen'), 'ExpensesScreen'),
    needs: 'account',
  }),
  NewExpense: route({
    path: 'my/expenses/new',
    screen: deferredScreen(() => import('../screens/business/books/NewExpenseScreen'), 'NewExpenseScreen'),
    needs: 'account',
  }),
  StillAvailable: route({
    path: 'my/availability',
    screen: deferredScreen(() => import('../screens/upkeep/StillAvailableScreen'), 'StillAvailableScreen'),
    needs: 'account',
  }),
  Stock: route({
    path: 'my/stock',
    screen: deferredScreen(() => import('../screens/business/goods/StockScreen'), 'StockScreen'),
    needs: 'account',
  }),
  Promotions: route({
    path: 'my/promotions',
    screen: deferredScreen(() => import('../screens/business/goods/PromotionsScreen'), 'PromotionsScreen'),
    needs: 'account',
  }),
  NewPromotion: route({
    path: 'my/promotions/new',
    screen: deferredScreen(() => import('../screens/business/goods/NewPromotionScreen'), 'NewPromotionScreen'),
    needs: 'account',
  }),

  NotFound: route({ path: '*', screen: NotFoundScreen }),
};
