import type { CategoryId } from '@marketplace/contract/catalogue/table';
import type { Choice } from '@marketplace/contract/catalogue/types';
import { sizeContext } from '@marketplace/contract/catalogue/wording';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { useWords } from '../../hooks/useWords';

interface Props {
  category: CategoryId | null;
  sizes: Choice[];
  /** Those that have not run out. */
  sizesLeft: Choice[];
  size: string | undefined;
  pickSize: (size: string) => void;
}

export function SizeChoice({ category, sizes, sizesLeft, size, pickSize }: Props) {
  const { t, language } = useWords();
  if (sizes.length === 0) return null;
  const heading = t('listings.size', { context: sizeContext(category) });
  return (
    <View role="group" aria-label={heading}>
      <AppText variant="label">{heading}</AppText>
      <ChipRow>
        {sizes.map(({ id, label }) =>
          sizesLeft.some(left => left.id === id) ? (
            <Chip key={id} label={label[language]} selected={id === size} onPress={() => pickSize(id)} />
          ) : (
            <Chip key={id} label={t('listings.sizeOut', { size: label[language] })} disabled />
          )
        )}
      </ChipRow>
    </View>
  );
}
