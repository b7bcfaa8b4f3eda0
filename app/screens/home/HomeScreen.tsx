import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiHeartOutline } from '@mdi/js';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { TileGrid, type TileGridRef } from '../../components/listing/TileGrid';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useHomeScreen } from '../../hooks/browse/useHomeScreen';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { CategoryChips, DealsStrip, FeedHeading } from './HomeSections';
import { SearchInvitation } from './SearchInvitation';

export function HomeScreen() {
  const { t } = useWords();
  const go = useGo();
  const { feed, deals, isSettling } = useHomeScreen();
  const grid = useRef<TileGridRef>(null);
  useScrollToTop(grid);

  return (
    <ScreenFrame
      title={PRODUCT_NAME}
      width="wide"
      scrolls={false}
      bar={<SearchInvitation />}
      actions={<IconButton icon={mdiHeartOutline} label={t('browse.favourites.title')} onPress={() => go.to('Favourites')} />}
    >
      <TileGrid
        ref={grid}
        pages={feed}
        isHeldBack={isSettling}
        header={
          <Column gap="xs">
            <CategoryChips />
            {!isSettling && (
              <>
                <DealsStrip deals={deals} />
                <FeedHeading />
              </>
            )}
          </Column>
        }
        empty={{
          title: t('common.noItems'),
          hint: t('browse.emptyFeedHint'),
          action: { label: t('browse.sellSomething'), onPress: () => go.to('Sell') },
        }}
      />
    </ScreenFrame>
  );
}
