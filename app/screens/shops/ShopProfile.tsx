import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { mdiAccountMultipleOutline, mdiCheck, mdiPlus, mdiStarOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AwayNotice } from '../../components/listing/AwayNotice';
import { RatingMark } from '../../components/listing/RatingMark';
import { ShopBadges } from '../../components/listing/ShopLink';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { useFollow } from '../../hooks/saved/useSaved';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { monthText } from '../../utils/time';
import { SuspensionNotice } from '../moderation/reports/SuspensionNotice';

export function FollowButton({ shopId }: { shopId: string }) {
  const { t } = useWords();
  const [isFollowed, setFollowed] = useFollow(shopId);
  return (
    <Button
      style={styles.follow}
      variant={isFollowed ? 'tonal' : 'secondary'}
      icon={isFollowed ? mdiCheck : mdiPlus}
      label={t(isFollowed ? 'shops.page.following' : 'shops.page.follow')}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}

/** `children` are what the visitor can do. */
export function ShopProfile({ shop, children }: { shop: Shop; children?: ReactNode }) {
  const { t } = useWords();
  return (
    <Panel>
      <Row gap="md" align="flex-start" wrap>
        <Avatar name={shop.name} url={shop.avatarUrl} size={72} />
        <Column gap="xs" style={styles.identity}>
          <AppText variant="title" level={1}>
            {shop.name}
          </AppText>
          <AppText variant="small" colour="muted">
            {`${placeText(shop.city)}\n${t('shops.page.joined', { date: monthText(shop.createdAt) })}`}
          </AppText>
          <ShopBadges shop={shop} />
        </Column>
      </Row>
      <Row wrap style={styles.standing}>
        <Row gap="xs">
          <Icon path={mdiAccountMultipleOutline} size={18} colour="muted" />
          <AppText variant="label">{t('shops.page.followers', { count: shop.followerCount })}</AppText>
        </Row>
        <RatingMark of={shop} />
        {shop.ratingCount === 0 && (
          <Row gap="xs" wrap style={styles.fitting}>
            <Icon path={mdiStarOutline} size={18} colour="muted" />
            <AppText variant="small" colour="muted">
              {t('shops.page.noReviews')}
            </AppText>
          </Row>
        )}
      </Row>
      <AwayNotice until={shop.awayUntil} />
      {shop.suspended && <SuspensionNotice />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  follow: { flexGrow: 1 },
  fitting: { flexShrink: 1 },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  standing: { columnGap: SPACE.md },
});
