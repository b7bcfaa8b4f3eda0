import { mdiCrosshairsGps } from '@mdi/js';
import { View } from 'react-native';
import { useNearestCity } from '../../hooks/search/useNearestCity';
import { useWords } from '../../hooks/useWords';
import { Callout } from '../ui/Callout';
import { IconDisc } from '../ui/IconDisc';
import { Column, Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

/** Heads a list of cities. If the position cannot be had it says why, and the list is still there. */
export function NearestCityRow({ onFound }: { onFound: (city: string) => void }) {
  const { t } = useWords();
  const { locate, isLocating, problem } = useNearestCity(onFound);
  return (
    <View>
      <ListRow
        title={t('search.city.locate')}
        subtitle={t('search.city.locateHint')}
        leading={<IconDisc icon={mdiCrosshairsGps} />}
        trailing={isLocating && <Spinner />}
        chevron={false}
        aria-busy={isLocating}
        onPress={() => isLocating || locate()}
      />
      {problem && (
        <Column padding="md" role="alert">
          <Callout tone="warning" text={t(`search.city.${problem}`)} />
        </Column>
      )}
      <Divider />
    </View>
  );
}
