import { shopPath } from '@marketplace/contract/references';
import { mdiStorefrontOutline } from '@mdi/js';
import { useGo } from '../../hooks/useGo';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { RADIUS, SPACE } from '../../utils/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Takes one card's place, for all the rest of a shop's run. */
export function MoreFromShop({ shopId, count }: { shopId: string; count: number }) {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  return (
    <Touchable {...linkTo(shopPath(shopId), () => go.to('Shop', { id: shopId }))} style={styles.card}>
      <Icon path={mdiStorefrontOutline} size={40} colour="primary" />
      <AppText variant="label" colour="primary" centred>
        {t('search.moreFromShop', { count })}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.primarySoft,
  },
}));
