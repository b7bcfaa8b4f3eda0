import type { ListingBrief } from '@marketplace/contract/api/contact';
import { priceText } from '@marketplace/contract/money';
import { mdiStorefrontOutline, mdiTagOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column, Row } from '../../../components/ui/Layout';
import { Picture } from '../../../components/ui/Picture';
import { StatusPill } from '../../../components/ui/StatusPill';
import { Touchable } from '../../../components/ui/Touchable';
import { useUser } from '../../../hooks/accounts/useUser';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { RADIUS } from '../../../utils/theme';

const PHOTO_SIDE = 56;

interface Props {
  /** Null for the shop's own page. */
  listing: ListingBrief | null;
  /** Drawn above the title. */
  children?: ReactNode;
}

/** What a tap or a request was about, leading to it. */
export function TappedListing({ listing, children }: Props) {
  const { t, language } = useWords();
  const go = useGo();
  const shopId = useUser()?.shopId ?? '';
  return (
    <Touchable
      role="link"
      onPress={() => (listing ? go.to('Listing', { ref: listing.id }) : go.to('Shop', { id: shopId }))}
      style={styles.link}
    >
      {listing?.photo ? (
        <Picture photo={listing.photo} size="thumb" style={styles.photo} />
      ) : (
        <IconDisc icon={listing ? mdiTagOffOutline : mdiStorefrontOutline} size={PHOTO_SIDE} />
      )}
      <Column gap="none" grow>
        {children}
        <AppText variant="small" numberOfLines={2}>
          {listing?.title ?? t('contact.taps.shopPage')}
        </AppText>
        {listing && (
          <Row wrap>
            <AppText variant="strong">{priceText(listing.priceMinor, listing.currency, language)}</AppText>
            {listing.state !== 'live' && <StatusPill label={t(listing.state === 'sold' ? 'listings.sold' : 'contact.taps.unlisted')} />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexShrink: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: PHOTO_SIDE, height: PHOTO_SIDE, borderRadius: RADIUS.md },
});
