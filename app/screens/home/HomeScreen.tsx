import { priceText } from '@marketplace/contract/money';
import { priceNow } from '@marketplace/contract/pricing';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { usePages } from '../../hooks/api/usePages';
import { useWords } from '../../hooks/useWords';

export function HomeScreen() {
  const { t, language } = useWords();
  const feed = usePages('GET /feed');
  return (
    <ScreenFrame title={t('common.tabs.Home')} scrolls={false}>
      <PagedList
        pages={feed}
        renderItem={card => (
          <Panel rows>
            <ListRow title={card.title} subtitle={priceText(priceNow(card).priceMinor, card.currency, language)} />
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
