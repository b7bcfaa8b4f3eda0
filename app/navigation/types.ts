declare global {
  /**
   * Every screen's parameters. They are its website address, so they are strings only.
   * Global, as the hooks that navigate may not import from this folder.
   */
  interface ScreenParams {
    Home: undefined;
    Search: Record<string, string | undefined> | undefined;
    Sell: undefined;
    Cart: undefined;
    Account: undefined;

    Category: Record<string, string | undefined> & { category: string };
    Listing: { ref: string };
    Shop: { id: string };
    Favourites: { show?: string } | undefined;

    /** The shared page on which a guest met the daily limit on numbers. */
    SignIn: { item?: string; shop?: string } | undefined;
    Profile: undefined;
    Preferences: undefined;
    Notices: undefined;
    ShopSettings: undefined;
    Contacted: undefined;
    MyListings: { state?: string } | undefined;
    /** A listing's id, or that of a draft which only this device holds. */
    EditListing: { id: string };

    ListingReport: { ref: string; version?: string };
    ShopReport: { id: string };
    OwnReports: undefined;
    BlockedShops: undefined;
    RefusedBuyers: undefined;
    Decisions: undefined;
    Moderation: { section?: string; id?: string } | undefined;
    Checkout: undefined;
    /** `among` lists, with commas, the orders of a checkout that made several. */
    Payment: { id: string; among?: string };
    Orders: { side?: string } | undefined;
    Order: { id: string };

    Business: undefined;
    OwnServices: undefined;
    /** Without an id, a new service. */
    ServiceEditor: { id?: string } | undefined;
    Service: { id: string };
    ServiceRequests: { side?: string } | undefined;
    ServiceRequest: { id: string };
    Invoices: undefined;
    NewInvoice: { requestId?: string; orderId?: string } | undefined;
    Invoice: { id: string };
    Receipts: undefined;
    Stock: undefined;
    Expenses: undefined;
    NewExpense: undefined;
    Promotions: undefined;
    NewPromotion: undefined;

    NotFound: undefined;
  }
}

export {};
