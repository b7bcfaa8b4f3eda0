import { mdiCartOff } from '@mdi/js';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { usePages } from '../../hooks/api/usePages';
import { useWords } from '../../hooks/useWords';
import { dateText } from '../../utils/time';
import { AcceptBuyerButton } from './BuyerRefusal';

export function RefusedBuyersScreen() {
  const { t } = useWords();
  const pages = usePages('GET /me/refused-buyers');
  return (
    <ScreenFrame title={t('orders.refusal.title')} scrolls={false}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiCartOff, title: t('orders.refusal.none'), hint: t('orders.refusal.noneHint') }}
        renderItem={({ id, name, createdAt }) => (
          <Panel rows>
            <ListRow
              title={name || t('account.formerUser')}
              subtitle={t('orders.refusal.since', { date: dateText(createdAt) })}
              trailing={<AcceptBuyerButton key={id} id={id} name={name} />}
            />
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
