import type { Listing } from '@marketplace/contract/api/listings';
import { colourName } from '@marketplace/contract/listings/colourName';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Picture } from '../../components/ui/Picture';
import { useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE } from '../../utils/theme';

/** Changes the listing in place, so that Back leaves the model and does not step through its colours. */
export function ColourChoice({ listing: { id, colours } }: { listing: Listing }) {
  const { t, language } = useWords();
  const [, setParams] = useScreenParams('Listing');
  if (!colours) return null;
  return (
    <View role="group" aria-label={t('listings.colours')}>
      <AppText variant="label">{t('listings.colours')}</AppText>
      <ChipRow>
        {colours.map((other, index) => (
          <Chip
            key={other.id}
            label={colourName(other, index, language)}
            leading={<Picture photo={other.photo} size="thumb" style={styles.photo} />}
            selected={other.id === id}
            onPress={() => setParams({ ref: other.id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ photo: { width: 32, height: 32, marginLeft: -SPACE.sm, borderRadius: RADIUS.round } });
