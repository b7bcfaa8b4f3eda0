import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiHeartOutline } from '@mdi/js';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { CardGrid, type CardGridRef } from '../../../components/listing/CardGrid';
import { IconButton } from '../../../components/ui/IconButton';
import { Column } from '../../../components/ui/Layout';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useHomeScreen } from '../../../hooks/search/useHomeScreen';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { CategoryTiles } from './CategoryTiles';
import { DealsStrip, FeedHeading } from './HomeSections';
import { SearchInvitation } from './SearchInvitation';

export function HomeScreen() {
  const { t } = useWords();
  const go = useGo();
  const { feed, deals, isSettling } = useHomeScreen();
  const grid = useRef<CardGridRef>(null);
  useScrollToTop(grid);

  return (
    <ScreenFrame
      title={PRODUCT_NAME}
      width="wide"
      scrolls={false}
      bar={<SearchInvitation />}
      actions={<IconButton icon={mdiHeartOutline} label={t('saved.title')} onPress={() => go.to('Favourites')} />}
    >
      <CardGrid
        ref={grid}
        pages={feed}
        isHeldBack={isSettling}
        header={
          <Column gap="xs">
            <CategoryTiles />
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
          hint: t('search.emptyFeedHint'),
          action: { label: t('search.sellSomething'), onPress: () => go.to('Sell') },
        }}
      />
    </ScreenFrame>
  );
}
