import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useLatestTapQuery } from '../../queries/taps';
import { clockOffset } from '../../services/clock';
import { useUser } from '../accounts/useUser';

/** Long enough to answer the phone, then open the app. */
const FRESH_MS = 3 * 60_000;

/** For a seller: the tap that a buyer has just made. */
export function useFreshTap() {
  const isSeller = Boolean(useUser()?.shopId);
  const { data, dataUpdatedAt } = useLatestTapQuery(isSeller);
  const offset = useStore(clockOffset);
  const [dismissedId, setDismissedId] = useState<string>();
  const latest = isSeller ? data?.items[0] : undefined;
  const id = latest?.id;
  const msLeft = latest ? Date.parse(latest.createdAt) + FRESH_MS - (dataUpdatedAt + offset) : 0;

  useEffect(() => {
    if (msLeft <= 0) return undefined;
    const timer = setTimeout(() => setDismissedId(id), msLeft);
    return () => clearTimeout(timer);
  }, [id, msLeft]);

  return { tap: msLeft > 0 && id !== dismissedId ? latest : undefined, dismiss: () => setDismissedId(id) };
}
