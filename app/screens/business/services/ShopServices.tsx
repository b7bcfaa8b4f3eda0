import { mdiTools } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { servicePriceText } from '../../../domain/business/businessWords';
import { useExchangeRate } from '../../../hooks/search/useExchangeRate';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useShopServicesQuery } from '../../../queries/shops';
import { SPACE } from '../../../utils/theme';

/** On a shop's page: one line that scrolls sideways, so that the goods stay on the first screen. Nothing for a shop without services. */
export function ShopServices({ shopId }: { shopId: string }) {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  const go = useGo();
  const query = useShopServicesQuery(shopId);
  const services = query.data?.items ?? [];
  if (query.isError && !query.data) return <Button variant="tonal" label={t('business.services.retry')} onPress={() => query.refetch()} />;
  if (!services.length) return null;
  return (
    <View role="group" aria-label={t('business.services.title')} style={styles.edgeToEdge}>
      <ChipRow scrolls inset>
        {services.map(service => {
          const words = [service.title, servicePriceText(service, language, cdfPerUsd)];
          return (
            <Chip
              key={service.id}
              icon={mdiTools}
              label={words.join(' · ')}
              aria-label={words.join(' ')}
              onPress={() => go.to('Service', { id: service.id })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.md, marginTop: -SPACE.xs } });
