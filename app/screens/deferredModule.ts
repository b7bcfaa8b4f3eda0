// The one module that the website loads after its first screen. Whatever needs zod, libphonenumber, gesture-handler or
// reanimated belongs here, and so does any screen that a visitor does not land on. A second lazy module would put the
// code that the two share back into the first download.

export { NoticesScreen } from './notices/NoticesScreen';
export { PreferencesScreen } from './accounts/PreferencesScreen';
export { ProfileScreen } from './accounts/ProfileScreen';
export { ContactedScreen } from './contact/ContactedScreen';
export { BusinessScreen } from './business/BusinessScreen';
export { ExpensesScreen } from './business/books/ExpensesScreen';
export { InvoiceScreen } from './business/books/InvoiceScreen';
export { InvoicesScreen } from './business/books/InvoicesScreen';
export { NewExpenseScreen } from './business/books/NewExpenseScreen';
export { NewInvoiceScreen } from './business/books/NewInvoiceScreen';
export { ReceiptsScreen } from './business/books/ReceiptsScreen';
export { NewPromotionScreen } from './business/goods/NewPromotionScreen';
export { PromotionsScreen } from './business/goods/PromotionsScreen';
export { StockScreen } from './business/goods/StockScreen';
export { OwnServicesScreen } from './business/services/OwnServicesScreen';
export { ServiceEditorScreen } from './business/services/ServiceEditorScreen';
export { ServiceRequestScreen } from './business/services/ServiceRequestScreen';
export { ServiceRequestsScreen } from './business/services/ServiceRequestsScreen';
export { ServiceScreen } from './business/services/ServiceScreen';
export { ZoomablePhoto } from './listings/ZoomablePhoto';
export { BlockedShopsScreen } from './moderation/reports/BlockedShopsScreen';
export { DecisionsScreen } from './moderation/reports/DecisionsScreen';
export { OwnReportsScreen } from './moderation/reports/OwnReportsScreen';
export { CartScreen } from './orders/CartScreen';
export { CheckoutScreen } from './orders/CheckoutScreen';
export { OrderScreen } from './orders/OrderScreen';
export { OrdersScreen } from './orders/OrdersScreen';
export { PaymentScreen } from './orders/PaymentScreen';
export { RefusedBuyersScreen } from './orders/RefusedBuyersScreen';
export { DraftSender } from './listings/selling/DraftSender';
export { EditListingScreen } from './listings/selling/EditListingScreen';
export { MyListingsScreen } from './listings/selling/MyListingsScreen';
export { SellScreen } from './listings/selling/SellScreen';
export { ShopSettingsScreen } from './shops/ShopSettingsScreen';
export { SignInScreen } from './accounts/signIn/SignInScreen';
export { ModerationScreen } from './moderation/ModerationScreen';
