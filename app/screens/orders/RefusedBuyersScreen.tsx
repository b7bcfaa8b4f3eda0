import { mdiCartOff } from '@mdi/js';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useWords } from '../../hooks/useWords';
import { useRefusedBuyersQuery } from '../../queries/refusedBuyers';
import { dateText } from '../../utils/time';
import { AcceptBuyerButton } from './BuyerRefusal';

export function RefusedBuyersScreen() {
  const { t } = useWords();
  const pages = useRefusedBuyersQuery();
  return (
    <ScreenFrame title={t('orders.refusal.title')} scrolls={false}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiCartOff, title: t('orders.refusal.none'), hint: t('orders.refusal.noneHint') }}
        renderItem={({ id, name, createdAt }) => (
          <Panel rows>
            <ListRow
              title={name || t('accounts.formerUser')}
              subtitle={t('orders.refusal.since', { date: dateText(createdAt) })}
              trailing={<AcceptBuyerButton key={id} id={id} name={name} />}
            />
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
