import { LIMITS } from '@marketplace/contract/limits';
import { findReference, listingPath, ownShopPath, statusPicturePath } from '@marketplace/contract/references';
import { useDeferredValue, useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useOwnListingsQuery } from '../../queries/ownListings';
import { useSiteOrigin } from '../contact/useSiteOrigin';
import { useScreenParams } from '../useGo';
import { useLatest } from '../useLatest';
import { useWords } from '../useWords';
import { usePictureSharing } from './usePictureSharing';

const max = LIMITS.picturesSharedAtOnce;

export function useStatusScreen() {
  const { t, language } = useWords();
  const [{ refs = '' }] = useScreenParams('Status');
  const [chosen, setChosen] = useState(() => [...new Set(refs.split(',').flatMap(ref => findReference(ref) ?? []))].slice(0, max));
  const pages = useOwnListingsQuery({ state: 'live', limit: max });
  const origin = useSiteOrigin();

  const shop = pages.items[0]?.shop;
  const [only] = chosen.length === 1 ? chosen : [];
  const caption = origin + (only ? listingPath(only) : shop ? ownShopPath(shop) : '');
  // The ticks answer the tap, and the downloads follow.
  const downloaded = useDeferredValue(chosen);
  const pictures = downloaded.map(ref => ({ path: statusPicturePath(ref, language), name: `${ref}.jpg` }));
  const sharing = usePictureSharing(pictures, caption);

  function toggle(ref: string) {
    if (chosen.includes(ref)) setChosen(chosen.filter(other => other !== ref));
    else if (chosen.length < max) setChosen([...chosen, ref]);
    else showToast({ text: t('sharing.full', { max }) });
  }

  return {
    pages,
    chosen,
    toggle: useLatest(toggle),
    chooseLatest: () => setChosen(pages.items.slice(0, max).map(({ ref }) => ref)),
    clear: () => setChosen([]),
    latestCount: Math.min(max, pages.items.length),
    previewRef: chosen[0] ?? pages.items[0]?.ref,
    sharing: { ...sharing, isReady: sharing.isReady && downloaded === chosen },
  };
}
