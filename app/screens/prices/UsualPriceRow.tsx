import type { UsualPrice } from '@marketplace/contract/api/prices';
import { rangeText } from '@marketplace/contract/listings/usualPrice';
import { comparablesPath } from '@marketplace/contract/references';
import { mdiChevronRight, mdiScaleBalance } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useExchangeRate } from '../../hooks/search/useExchangeRate';
import { useGo } from '../../hooks/useGo';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { RADIUS, SPACE } from '../../utils/theme';

/** The range, leading to the listings that set it. */
export function UsualPriceRow({ listingId, usual }: { listingId: string; usual: UsualPrice }) {
  const styles = useStyles();
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  const go = useGo();
  return (
    <Touchable {...linkTo(comparablesPath(listingId), () => go.to('Comparables', { ref: listingId }))} style={styles.row}>
      <Icon path={mdiScaleBalance} size={20} colour="muted" />
      <Column gap="xxs" grow>
        <AppText variant="label">{t('prices.usual', { range: rangeText(usual, language, cdfPerUsd) })}</AppText>
        <AppText variant="small" colour="primary">
          {t('prices.compare', { count: usual.count })}
        </AppText>
      </Column>
      <Icon path={mdiChevronRight} size={20} colour="outline" />
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 12,
    borderRadius: RADIUS.md,
    backgroundColor: colours.background,
  },
}));
