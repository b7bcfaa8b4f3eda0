import { CATEGORY_PICTURES, FIRST_LINE_TILES } from '@marketplace/contract/catalogue/pictures';
import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { categoryPath } from '@marketplace/contract/references';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Drawing } from '../../../components/ui/Drawing';
import { Row } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { useGo } from '../../../hooks/useGo';
import { themedStyles } from '../../../hooks/useTheme';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { linkTo } from '../../../utils/linkTo';
import { RADIUS, SHADOW, SPACE } from '../../../utils/theme';

export const CategoryTiles = memo(function CategoryTiles() {
  const styles = useStyles();
  const { t, language } = useWords();
  const go = useGo();
  const { isDesktop, isCramped } = useWidth();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const sizeAt = (index: number) => {
    if (isCramped || hasLargeText) return styles.fitted;
    return isDesktop ? styles.seventh : index < FIRST_LINE_TILES ? styles.third : styles.quarter;
  };

  return (
    <Row role="navigation" aria-label={t('search.categories')} gap="xs" align="stretch" wrap>
      {CATEGORY_IDS.map((category, index) => (
        <Touchable
          key={category}
          {...linkTo(categoryPath(category), () => go.to('Category', { category }))}
          style={[styles.tile, sizeAt(index)]}
        >
          <Drawing layers={CATEGORY_PICTURES[category]} />
          <AppText variant="caption" centred>
            {CATALOGUE[category].label[language]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
});

const useStyles = themedStyles(colours => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  third: { flexBasis: '30%' },
  quarter: { flexBasis: '22%' },
  seventh: { flexBasis: '12%' },
  fitted: { paddingHorizontal: SPACE.sm },
}));
