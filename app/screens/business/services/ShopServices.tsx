import { useState } from 'react';
import { SectionHeading } from '../../../components/listing/SectionHeading';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Panel } from '../../../components/ui/Panel';
import { servicePriceText } from '../../../domain/business/businessWords';
import { useExchangeRate } from '../../../hooks/search/useExchangeRate';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useShopServicesQuery } from '../../../queries/shops';

const SHOWN_AT_FIRST = 3;

/** On a shop's page, above its listings. Nothing for a shop without services. */
export function ShopServices({ shopId }: { shopId: string }) {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  const go = useGo();
  const [showsAll, setShowsAll] = useState(false);
  const query = useShopServicesQuery(shopId);
  const services = query.data?.items ?? [];
  if (query.isError && !query.data) return <Button variant="tonal" label={t('business.services.retry')} onPress={() => query.refetch()} />;
  if (!services.length) return null;
  return (
    <Column gap="none">
      <SectionHeading title={t('business.services.title')} />
      <Panel rows>
        {services.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(service => (
          <ListRow
            key={service.id}
            title={service.title}
            subtitle={servicePriceText(service, language, cdfPerUsd)}
            onPress={() => go.to('Service', { id: service.id })}
          />
        ))}
        {!showsAll && services.length > SHOWN_AT_FIRST && (
          <Button variant="plain" label={t('common.seeAll')} onPress={() => setShowsAll(true)} />
        )}
      </Panel>
    </Column>
  );
}
