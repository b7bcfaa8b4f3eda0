import type { Warning } from '@marketplace/contract/moderation/reporting';
import { useApiQuery } from '../../../queries/useApiQuery';

/** What moderators have found against a shop, or one of its listings. It is kept on the device, as the shop's number is. */
export function useWarning(shopId: string, listingId?: string): Warning | null | undefined {
  return useApiQuery('GET /shops/:id/warning', { params: { id: shopId }, query: { listingId }, persist: true, staleTime: 0 }).data?.warning;
}
