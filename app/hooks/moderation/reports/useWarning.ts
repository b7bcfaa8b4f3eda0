import type { Warning } from '@marketplace/contract/moderation/reporting';
import { useWarningQuery } from '../../../queries/shops';

export function useWarning(shopId: string, listingId?: string): Warning | null | undefined {
  return useWarningQuery(shopId, listingId).data?.warning;
}
