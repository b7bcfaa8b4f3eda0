import type { Shop } from '@marketplace/contract/api/shops';
import { shopFacts } from '@marketplace/contract/shops/shopFacts';
import { mdiStarOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { BlockButton } from '../moderation/reports/BlockButton';

/** All that a shop says of itself, and Block. In a sheet on a phone, and beside the goods on a desktop. */
export function ShopAbout({ shop, isBlocked, onBlocked }: { shop: Shop; isBlocked: boolean; onBlocked?: () => void }) {
  const { t, language } = useWords();
  const noReviews = shop.ratingCount === 0 ? [{ icon: mdiStarOutline, text: t('shops.page.noReviews') }] : [];
  return (
    <Column gap="sm">
      {shop.description ? <AppText style={styles.description}>{shop.description}</AppText> : null}
      {shopFacts(shop, language)
        .concat(noReviews)
        .map(({ icon, text }) => (
          <Row key={icon} align="flex-start">
            <Icon path={icon} size={20} colour="muted" />
            <AppText variant="small" grow>
              {text}
            </AppText>
          </Row>
        ))}
      {!isBlocked && <BlockButton shop={shop} onBlocked={onBlocked} style={styles.block} />}
    </Column>
  );
}

const styles = StyleSheet.create({ description: { marginBottom: SPACE.sm }, block: { alignSelf: 'flex-start', marginLeft: -SPACE.sm } });
