// Measurements that the app's screens and the server-rendered pages share, so that nothing moves when one replaces the other.

/** The least width of the grid for 2, 3, 4 and 5 columns. */
export const COLUMN_STEPS = [300, 600, 900, 1200] as const;

export const gridColumns = (width: number): number => 1 + COLUMN_STEPS.filter(step => width >= step).length;

/**
 * The box that a listing's photos are shown in, whole. On a phone it is square up to `phoneMax`, but on a short screen it gives way,
 * down to `phoneMin`, to leave `phoneRest` for the bars, the price and the seller.
 */
export const PHOTO_STAGE = { phoneMin: 220, phoneMax: 480, phoneRest: 400, desktopHeight: 560, desktopShare: 0.6 } as const;

/** What sits beside the cards on a desktop. */
export const SIDEBAR_WIDTH = { filters: 300, shop: 372 } as const;

/** How many shops are offered above a search's results. */
export const SHOPS_SHOWN = 3;
