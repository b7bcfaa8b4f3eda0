import { useEffect } from 'react';
import { useGo, useScreenParams } from '../../useGo';
import { startReport } from './useReportTarget';

/** A shared page's Report link lands on the listing, with the reasons already up. */
export function useListingReportLink(): void {
  const go = useGo();
  const [{ ref, version }] = useScreenParams('ListingReport');
  useEffect(() => {
    startReport({ type: 'listing', id: ref.toUpperCase(), version: /^[1-9]\d{0,8}$/.test(version ?? '') ? Number(version) : undefined });
    // The navigator takes no action until it has finished mounting.
    const timer = setTimeout(() => go.replace('Listing', { ref }));
    return () => clearTimeout(timer);
  }, [go, ref, version]);
}

export function useShopReportLink(): void {
  const go = useGo();
  const [{ id }] = useScreenParams('ShopReport');
  useEffect(() => {
    startReport({ type: 'shop', id, shopId: id });
    const timer = setTimeout(() => go.replace('Shop', { id }));
    return () => clearTimeout(timer);
  }, [go, id]);
}
