export const PRICING_MODES = ['fixed', 'packages', 'quote'] as const;
export type PricingMode = (typeof PRICING_MODES)[number];

export const REQUEST_KINDS = ['booking', 'quote'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_STATUSES = ['open', 'invoiced', 'paid', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export interface ServicePackage {
  name: string;
  priceMinor: number;
}

/** None for a service on quote. */
export const pricesOf = ({ priceMinor, packages }: { priceMinor: number | null; packages: ServicePackage[] }): number[] =>
  priceMinor === null ? packages.map(offered => offered.priceMinor) : [priceMinor];

/** Either side may give up until money has changed hands. */
export const mayClose = (status: RequestStatus, paidMinor: number): boolean =>
  status === 'open' || (status === 'invoiced' && paidMinor === 0);
