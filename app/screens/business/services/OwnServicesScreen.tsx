import { mdiPlus, mdiTools } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { servicePriceText } from '../../../domain/business/businessWords';
import { useUser } from '../../../hooks/accounts/useUser';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useOwnServicesQuery } from '../../../queries/services';
import { EntryCard } from '../EntryCard';
import { forSellers } from '../forSellers';

export const OwnServicesScreen = forSellers(function OwnServices() {
  const { t, language } = useWords();
  const go = useGo();
  const pages = useOwnServicesQuery(useUser()?.shopId ?? '');
  const add = <Button icon={mdiPlus} label={t('business.services.add')} onPress={() => go.to('ServiceEditor')} />;
  return (
    <ScreenFrame title={t('business.services.title')} scrolls={false} footer={add}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiTools, title: t('business.services.none'), hint: t('business.services.noneHint') }}
        renderItem={service => (
          <EntryCard
            title={service.title}
            caption={servicePriceText(service, language)}
            onPress={() => go.to('ServiceEditor', { id: service.id })}
          />
        )}
      />
    </ScreenFrame>
  );
});
