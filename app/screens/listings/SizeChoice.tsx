import type { Choice } from '@marketplace/contract/catalogue/types';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { useWords } from '../../hooks/useWords';

interface Props {
  sizes: Choice[];
  size: string | undefined;
  pickSize: (size: string) => void;
}

export function SizeChoice({ sizes, size, pickSize }: Props) {
  const { t, language } = useWords();
  if (sizes.length === 0) return null;
  return (
    <View role="group" aria-label={t('listings.size')}>
      <AppText variant="label">{t('listings.size')}</AppText>
      <ChipRow>
        {sizes.map(({ id, label }) => (
          <Chip key={id} label={label[language]} selected={id === size} onPress={() => pickSize(id)} />
        ))}
      </ChipRow>
    </View>
  );
}
