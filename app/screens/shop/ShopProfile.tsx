import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { mdiAccountMultipleOutline, mdiCalendarOutline, mdiCheck, mdiMapMarkerOutline, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import { RatingMark } from '../../components/listing/RatingMark';
import { ShopBadges } from '../../components/listing/ShopLink';
import { Panel } from '../../components/Panel';
import { useFollow } from '../../hooks/browse/useSaved';
import { useWords } from '../../hooks/useWords';
import { monthText } from '../../utils/time';
import { Fact } from '../item/ItemSummary';

export function FollowButton({ shopId }: { shopId: string }) {
  const { t } = useWords();
  const [isFollowed, setFollowed] = useFollow(shopId);
  return (
    <Button
      style={styles.follow}
      variant={isFollowed ? 'tonal' : 'secondary'}
      icon={isFollowed ? mdiCheck : mdiPlus}
      label={t(isFollowed ? 'browse.shop.following' : 'browse.shop.follow')}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}

/** `children` are what the visitor can do. */
export function ShopProfile({ shop, children }: { shop: Shop; children?: ReactNode }) {
  const { t } = useWords();
  return (
    <Panel>
      <Row gap="md">
        <Avatar name={shop.name} url={shop.avatarUrl} size={72} />
        <Column gap="xs" grow>
          <AppText variant="title" level={1}>
            {shop.name}
          </AppText>
          <RatingMark of={shop} />
          {shop.ratingCount === 0 && (
            <AppText variant="small" colour="muted">
              {t('browse.shop.noReviews')}
            </AppText>
          )}
        </Column>
      </Row>
      <Column gap="sm">
        <ShopBadges shop={shop} />
        <Fact icon={mdiMapMarkerOutline} text={placeText(shop.city)} />
        <Fact icon={mdiAccountMultipleOutline} text={t('browse.shop.followers', { count: shop.followerCount })} />
        <Fact icon={mdiCalendarOutline} text={t('browse.shop.joined', { date: monthText(shop.createdAt) })} />
      </Column>
      {shop.suspended && <Callout tone="danger" text={t('browse.shop.suspended')} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ follow: { flexGrow: 1 } });
