import { mdiCrosshairsGps } from '@mdi/js';
import { View } from 'react-native';
import { useNearestCity } from '../hooks/browse/useNearestCity';
import { useWords } from '../hooks/useWords';
import { Callout } from './Callout';
import { IconDisc } from './IconDisc';
import { Column, Divider } from './Layout';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';

/** Heads a list of cities. If the position cannot be had it says why, and the list is still there. */
export function NearestCityRow({ onFound }: { onFound: (city: string) => void }) {
  const { t } = useWords();
  const { locate, isLocating, problem } = useNearestCity(onFound);
  return (
    <View>
      <ListRow
        title={t('browse.city.locate')}
        subtitle={t('browse.city.locateHint')}
        leading={<IconDisc icon={mdiCrosshairsGps} />}
        trailing={isLocating && <Spinner />}
        chevron={false}
        aria-busy={isLocating}
        onPress={() => isLocating || locate()}
      />
      {problem && (
        <Column padding="md" role="alert">
          <Callout tone="warning" text={t(`browse.city.${problem}`)} />
        </Column>
      )}
      <Divider />
    </View>
  );
}
