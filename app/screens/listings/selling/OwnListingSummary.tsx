import type { Listing } from '@marketplace/contract/api/listings';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { priceText } from '@marketplace/contract/money';
import { withQuotesAttached } from '@marketplace/contract/text';
import { mdiEyeOutline, mdiImageOutline, mdiPhoneOutline, mdiWhatsapp } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Layout';
import { StatusPill } from '../../../components/ui/StatusPill';
import type { OwnListingEntry } from '../../../hooks/listings/selling/useMyListingsScreen';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { RADIUS, SPACE, type Tone } from '../../../utils/theme';
import { ageText } from '../../../utils/time';
import { DraftPicture } from './photos/DraftPicture';

const STATE_TONES: Record<ListingState, Tone> = {
  draft: 'neutral',
  pending: 'info',
  needs_fix: 'warning',
  live: 'success',
  sold: 'neutral',
  removed: 'danger',
};

export function OwnListingSummary({
  entry: { title, state, cover, priceMinor, currency, changedAt, mark, listing },
  brief,
}: {
  entry: OwnListingEntry;
  /** Without its views and taps. */
  brief?: boolean;
}) {
  const styles = useStyles();
  const { t, language } = useWords();
  const isHidden = useIsSuspended() && (state === 'live' || state === 'pending');
  return (
    <Column gap="sm" style={styles.summary}>
      <Row align="flex-start" style={styles.top}>
        <View style={styles.cover}>
          {cover ? (
            <DraftPicture photo={cover} size="thumb" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon path={mdiImageOutline} size={32} colour="outline" />
          )}
        </View>
        <Column gap="xs" grow>
          <AppText colour={title ? 'text' : 'muted'}>{title ? withQuotesAttached(title) : t('selling.mine.untitled')}</AppText>
          {priceMinor ? <AppText variant="strong">{priceText(priceMinor, currency, language)}</AppText> : null}
          <Row wrap>
            {isHidden ? (
              <StatusPill label={t('reports.hiddenBySuspension')} tone="danger" />
            ) : (
              <StatusPill label={t(`selling.state.${state}`)} tone={STATE_TONES[state]} />
            )}
            <AppText variant="caption" colour="muted">
              {ageText(changedAt)}
            </AppText>
          </Row>
          {mark && (
            <AppText variant="tag" colour="warning">
              {t(`selling.mine.mark.${mark}`)}
            </AppText>
          )}
        </Column>
      </Row>
      {!brief && listing?.publishedAt && <Interest listing={listing} />}
    </Column>
  );
}

function Interest({ listing: { views, taps } }: { listing: Listing }) {
  const styles = useStyles();
  const { t } = useWords();
  const figures = [
    { icon: mdiEyeOutline, text: t('selling.mine.views', { count: views }) },
    { icon: mdiPhoneOutline, text: t('selling.mine.callTaps', { count: taps?.call ?? 0 }) },
    { icon: mdiWhatsapp, text: t('selling.mine.whatsappTaps', { count: taps?.whatsapp ?? 0 }) },
  ];
  return (
    <Row wrap gap="xs">
      {figures.map(({ icon, text }) => (
        <Row key={icon} gap="xs" style={styles.figure}>
          <Icon path={icon} size={14} colour="muted" />
          <AppText variant="caption" colour="muted">
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  summary: { padding: 12 },
  top: { gap: 12 },
  cover: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colours.sunken,
  },
  figure: { marginRight: SPACE.xs },
}));
