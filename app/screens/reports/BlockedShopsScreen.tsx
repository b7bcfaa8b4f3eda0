import { mdiAccountCancelOutline } from '@mdi/js';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { usePages } from '../../hooks/api/usePages';
import { useWords } from '../../hooks/useWords';
import { dateText } from '../../utils/time';
import { BlockButton } from './BlockButton';

export function BlockedShopsScreen() {
  const { t } = useWords();
  const pages = usePages('GET /me/blocks');
  return (
    <ScreenFrame title={t('reports.blockedSellers')} scrolls={false}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiAccountCancelOutline, title: t('reports.noBlocks'), hint: t('reports.noBlocksHint') }}
        renderItem={shop => (
          <Panel rows>
            <ListRow
              title={shop.name}
              subtitle={t('reports.blockedOn', { date: dateText(shop.createdAt) })}
              leading={<Avatar name={shop.name} url={shop.avatarUrl} />}
              trailing={<BlockButton key={shop.id} shop={shop} variant="tonal" />}
            />
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
