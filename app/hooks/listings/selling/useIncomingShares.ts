import { useEffect } from 'react';
import { sharedPosts } from '../../../services/listings/sharedPosts';
import { useGo } from '../../useGo';

/** Opens the Sell tab when another app shares something. The share waits there through sign-in and opening a shop. */
export function useIncomingShares(): void {
  const go = useGo();
  useEffect(() => sharedPosts.receive(() => go.to('Sell')), [go]);
}
