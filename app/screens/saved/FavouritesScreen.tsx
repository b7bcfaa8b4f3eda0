import { mdiHeartOutline, mdiStorefrontOutline } from '@mdi/js';
import { t } from 'i18next';
import { CardGrid } from '../../components/listing/CardGrid';
import { ShopLink } from '../../components/listing/ShopLink';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { showToast } from '../../contexts/toasts';
import { useRefetchWhileUpdating } from '../../hooks/listings/useRefetchWhileUpdating';
import { useSavedIds } from '../../hooks/saved/useSaved';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useFavouritesQuery, useFollowsQuery } from '../../queries/saved';
import { UpdatingFavourites } from './UpdatingFavourites';

const offerUndo = (undo: () => void) => showToast({ text: t('saved.removed'), actions: [{ label: t('common.undo'), onPress: undo }] });

export function FavouritesScreen() {
  const { t } = useWords();
  const go = useGo();
  const [{ show }, setParams] = useScreenParams('Favourites');
  const saved = useSavedIds();
  const cards = useFavouritesQuery();
  const updating = cards.firstPage?.updating;
  useRefetchWhileUpdating(Boolean(updating), cards.refetch);
  const shops = useFollowsQuery();
  const showsShops = show === 'shops';
  const action = { label: t('search.explore'), onPress: () => go.to('Home') };

  const header = (
    <ChipRow>
      <Chip
        label={t('saved.items')}
        icon={mdiHeartOutline}
        count={saved?.listingIds.length}
        selected={!showsShops}
        onPress={() => setParams({ show: undefined })}
      />
      <Chip
        label={t('saved.shops')}
        icon={mdiStorefrontOutline}
        count={saved?.shopIds.length}
        selected={showsShops}
        onPress={() => setParams({ show: 'shops' })}
      />
    </ChipRow>
  );

  return (
    <ScreenFrame title={t('saved.title')} width="wide" scrolls={false}>
      {showsShops ? (
        <PagedList
          pages={shops}
          header={header}
          empty={{ icon: mdiStorefrontOutline, title: t('saved.noShops'), hint: t('saved.shopsHint'), action }}
          renderItem={shop => (
            <Panel>
              <ShopLink shop={shop} />
            </Panel>
          )}
        />
      ) : (
        <CardGrid
          pages={cards}
          header={
            <Column gap="sm">
              {header}
              {updating && <UpdatingFavourites listings={updating} />}
            </Column>
          }
          empty={{ icon: mdiHeartOutline, title: t(updating ? 'saved.noOthers' : 'common.noItems'), hint: t('saved.itemsHint'), action }}
          onUnsaved={offerUndo}
        />
      )}
    </ScreenFrame>
  );
}
