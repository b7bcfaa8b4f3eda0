import { mdiAccountCancelOutline } from '@mdi/js';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useWords } from '../../../hooks/useWords';
import { useBlockedShopsQuery } from '../../../queries/blocks';
import { dateText } from '../../../utils/time';
import { BlockButton } from './BlockButton';

export function BlockedShopsScreen() {
  const { t } = useWords();
  const pages = useBlockedShopsQuery();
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
