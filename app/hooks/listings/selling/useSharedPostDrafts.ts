import { LIMITS } from '@marketplace/contract/limits';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../contexts/toasts';
import { draftSharedPosts, type ShareOutcome } from '../../../services/listings/draftFromShare';
import { sharedPosts } from '../../../services/listings/sharedPosts';
import { log } from '../../../utils/log';
import { useGo } from '../../useGo';
import { useBlankForm } from './useBlankForm';
import { useDraftSync } from './useDraftSync';

/** Fills the Sell tab's draft with what other apps have shared. */
export function useSharedPostDrafts(isBlankNeeded: boolean): void {
  const draftSync = useDraftSync();
  const { blank, isLoading } = useBlankForm(isBlankNeeded);
  const go = useGo();
  const tell = (outcome: ShareOutcome) =>
    outcome === 'batch' ? go.to('Batch') : showToast({ text: t(`selling.shared.${outcome}`, { max: LIMITS.photosPerListing }) });
  const takeWaiting = useEffectEvent(() => void draftSharedPosts(draftSync, blank, tell).catch(log.warn));

  useEffect(() => {
    if (isLoading) return;
    takeWaiting();
    return sharedPosts.subscribe(() => takeWaiting());
  }, [isLoading]);
}
