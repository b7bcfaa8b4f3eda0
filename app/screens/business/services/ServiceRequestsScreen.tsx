import { mdiCalendarCheckOutline } from '@mdi/js';
import { ChipTabs } from '../../../components/ui/ChipTabs';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useUser } from '../../../hooks/accounts/useUser';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useServiceRequestsQuery } from '../../../queries/serviceRequests';
import { dateTimeText } from '../../../utils/time';
import { EntryCard } from '../EntryCard';
import { RequestPill } from './RequestPill';

export function ServiceRequestsScreen() {
  const { t } = useWords();
  const go = useGo();
  const [params, setParams] = useScreenParams('ServiceRequests');
  const isSeller = Boolean(useUser()?.shopId);
  const side = isSeller && params.side !== 'buyer' ? 'seller' : 'buyer';
  const pages = useServiceRequestsQuery({ side });
  const sides = (
    <ChipTabs
      label={t('business.requests.title')}
      options={(['seller', 'buyer'] as const).map(value => ({ value, label: t(`business.requests.sides.${value}`) }))}
      value={side}
      onChange={chosen => setParams({ side: chosen })}
    />
  );

  return (
    <ScreenFrame title={t('business.requests.title')} scrolls={false}>
      <PagedList
        pages={pages}
        header={isSeller ? sides : undefined}
        empty={{ icon: mdiCalendarCheckOutline, title: t('business.requests.none'), hint: t(`business.requests.noneHint.${side}`) }}
        renderItem={({ id, title, kind, slot, status, buyerName, shopName }) => (
          <EntryCard
            title={title}
            caption={`${side === 'seller' ? buyerName : shopName}\n${slot ? dateTimeText(slot) : t(`business.requests.kinds.${kind}`)}`}
            mark={<RequestPill status={status} />}
            onPress={() => go.to('ServiceRequest', { id })}
          />
        )}
      />
    </ScreenFrame>
  );
}
