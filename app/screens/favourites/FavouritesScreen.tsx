import { mdiHeartOutline, mdiStorefrontOutline } from '@mdi/js';
import { t } from 'i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { ShopLink } from '../../components/listing/ShopLink';
import { TileGrid } from '../../components/listing/TileGrid';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { showToast } from '../../contexts/toasts';
import { useFavouriteCards, useFollowedShops } from '../../hooks/browse/useFavouriteLists';
import { useSavedIds } from '../../hooks/browse/useSaved';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

const offerUndo = (undo: () => void) =>
  showToast({ text: t('browse.favourites.removed'), actions: [{ label: t('common.undo'), onPress: undo }] });

export function FavouritesScreen() {
  const { t } = useWords();
  const go = useGo();
  const [{ show }, setParams] = useScreenParams('Favourites');
  const saved = useSavedIds();
  const cards = useFavouriteCards();
  const shops = useFollowedShops();
  const showsShops = show === 'shops';
  const action = { label: t('browse.explore'), onPress: () => go.to('Home') };

  const header = (
    <ChipRow>
      <Chip
        label={t('browse.favourites.items')}
        icon={mdiHeartOutline}
        count={saved?.listingIds.length}
        selected={!showsShops}
        onPress={() => setParams({ show: undefined })}
      />
      <Chip
        label={t('browse.favourites.shops')}
        icon={mdiStorefrontOutline}
        count={saved?.shopIds.length}
        selected={showsShops}
        onPress={() => setParams({ show: 'shops' })}
      />
    </ChipRow>
  );

  return (
    <ScreenFrame title={t('browse.favourites.title')} width="wide" scrolls={false}>
      {showsShops ? (
        <PagedList
          pages={shops}
          header={header}
          empty={{ icon: mdiStorefrontOutline, title: t('browse.favourites.noShops'), hint: t('browse.favourites.shopsHint'), action }}
          renderItem={shop => (
            <Panel>
              <ShopLink shop={shop} />
            </Panel>
          )}
        />
      ) : (
        <TileGrid
          pages={cards}
          header={header}
          empty={{ icon: mdiHeartOutline, title: t('common.noItems'), hint: t('browse.favourites.itemsHint'), action }}
          onUnsaved={offerUndo}
        />
      )}
    </ScreenFrame>
  );
}
