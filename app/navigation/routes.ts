import type { ComponentType } from 'react';
import { useUnreadCount } from '../hooks/notices/useNotices';
import { useCartCount } from '../hooks/orders/useCart';
import type { ScreenName } from '../hooks/useGo';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { deferredScreen } from '../screens/deferred';
import { ListingScreen } from '../screens/listings/ListingScreen';
import { ListingReportScreen, ShopReportScreen } from '../screens/moderation/reports/ReportLinkScreens';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { FavouritesScreen } from '../screens/saved/FavouritesScreen';
import { CategoryScreen } from '../screens/search/CategoryScreen';
import { HomeScreen } from '../screens/search/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ShopScreen } from '../screens/shops/ShopScreen';

export interface Route {
  /** One of the website's own paths, which never collide with the API's: item/…, shop/…, browse…, sign-in, my/…, staff/… */
  path: string;
  screen: ComponentType;
  /** Anyone else is asked to sign in, at the same address. */
  needs?: 'account' | 'moderator';
  /** For a tab: the number on its icon. */
  useBadge?: () => number;
}

/** Every screen. Those named in `TAB_NAMES` are tabs, and the others open on top of them. */
export const ROUTES: Partial<Record<ScreenName, Route>> = {
  Home: { path: '', screen: HomeScreen },
  Sell: { path: 'my/sell', screen: deferredScreen('SellScreen') },
  Search: { path: 'browse', screen: SearchScreen },
  Account: { path: 'my/account', screen: AccountScreen, useBadge: useUnreadCount },

  Category: { path: 'browse/:category', screen: CategoryScreen },
  Listing: { path: 'item/:ref', screen: ListingScreen },
  Shop: { path: 'shop/:id', screen: ShopScreen },
  Favourites: { path: 'my/favourites', screen: FavouritesScreen, needs: 'account' },

  SignIn: { path: 'sign-in', screen: deferredScreen('SignInScreen') },
  Profile: { path: 'my/profile', screen: deferredScreen('ProfileScreen'), needs: 'account' },
  Preferences: { path: 'my/settings', screen: deferredScreen('PreferencesScreen') },
  MyListings: { path: 'my/listings', screen: deferredScreen('MyListingsScreen'), needs: 'account' },
  EditListing: { path: 'my/listings/:id/edit', screen: deferredScreen('EditListingScreen'), needs: 'account' },
  Contacted: { path: 'my/contacted', screen: deferredScreen('ContactedScreen') },
  ShopSettings: { path: 'my/shop', screen: deferredScreen('ShopSettingsScreen'), needs: 'account' },
  Notices: { path: 'my/notices', screen: deferredScreen('NoticesScreen'), needs: 'account' },

  ListingReport: { path: 'item/:ref/report', screen: ListingReportScreen },
  ShopReport: { path: 'shop/:id/report', screen: ShopReportScreen },
  OwnReports: { path: 'my/reports', screen: deferredScreen('OwnReportsScreen'), needs: 'account' },
  BlockedShops: { path: 'my/blocked', screen: deferredScreen('BlockedShopsScreen'), needs: 'account' },
  Decisions: { path: 'my/decisions', screen: deferredScreen('DecisionsScreen'), needs: 'account' },
  Moderation: { path: 'staff/:section?/:id?', screen: deferredScreen('ModerationScreen'), needs: 'moderator' },
  Cart: { path: 'my/cart', screen: deferredScreen('CartScreen'), needs: 'account', useBadge: useCartCount },
  Checkout: { path: 'my/checkout', screen: deferredScreen('CheckoutScreen'), needs: 'account' },
  Payment: { path: 'my/orders/:id/pay', screen: deferredScreen('PaymentScreen'), needs: 'account' },
  Orders: { path: 'my/orders', screen: deferredScreen('OrdersScreen'), needs: 'account' },
  Order: { path: 'my/orders/:id', screen: deferredScreen('OrderScreen'), needs: 'account' },
  RefusedBuyers: { path: 'my/refused-buyers', screen: deferredScreen('RefusedBuyersScreen'), needs: 'account' },

  Business: { path: 'my/business', screen: deferredScreen('BusinessScreen'), needs: 'account' },
  OwnServices: { path: 'my/services', screen: deferredScreen('OwnServicesScreen'), needs: 'account' },
  ServiceEditor: { path: 'my/services/editor', screen: deferredScreen('ServiceEditorScreen'), needs: 'account' },
  Service: { path: 'my/book/:id', screen: deferredScreen('ServiceScreen') },
  ServiceRequests: { path: 'my/requests', screen: deferredScreen('ServiceRequestsScreen'), needs: 'account' },
  ServiceRequest: { path: 'my/requests/:id', screen: deferredScreen('ServiceRequestScreen'), needs: 'account' },
  Invoices: { path: 'my/invoices', screen: deferredScreen('InvoicesScreen'), needs: 'account' },
  NewInvoice: { path: 'my/invoices/new', screen: deferredScreen('NewInvoiceScreen'), needs: 'account' },
  Invoice: { path: 'my/invoices/:id', screen: deferredScreen('InvoiceScreen'), needs: 'account' },
  Receipts: { path: 'my/payments', screen: deferredScreen('ReceiptsScreen'), needs: 'account' },
  Expenses: { path: 'my/expenses', screen: deferredScreen('ExpensesScreen'), needs: 'account' },
  NewExpense: { path: 'my/expenses/new', screen: deferredScreen('NewExpenseScreen'), needs: 'account' },
  Stock: { path: 'my/stock', screen: deferredScreen('StockScreen'), needs: 'account' },
  Promotions: { path: 'my/promotions', screen: deferredScreen('PromotionsScreen'), needs: 'account' },
  NewPromotion: { path: 'my/promotions/new', screen: deferredScreen('NewPromotionScreen'), needs: 'account' },

  NotFound: { path: '*', screen: NotFoundScreen },
};
