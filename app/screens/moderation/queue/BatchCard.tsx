import type { PendingListing } from '@marketplace/contract/api/moderationFields';
import { memo } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Layout';
import { Picture } from '../../../components/ui/Picture';
import { StatusPill } from '../../../components/ui/StatusPill';
import { useListingDecision } from '../../../hooks/moderation/useDecisions';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { RADIUS, SHADOW } from '../../../utils/theme';
import { DecisionBar } from '../DecisionBar';
import { listingFacts } from '../facts';
import { PhotoStrip } from '../PhotoStrip';
import { EarlierNote } from './EarlierNote';

interface Props {
  listing: PendingListing;
  isAside: boolean;
  onToggle: (id: string) => void;
  onDecided: (id: string) => void;
}

const LEADING_FACTS = ['title', 'price', 'description'];

/** Shows every photo and every word, since the listing is approved from here. */
export const BatchCard = memo(function BatchCard({ listing, isAside, onToggle, onDecided }: Props) {
  const styles = useStyles();
  const { t, language } = useWords();
  const deciding = useListingDecision(listing, () => onDecided(listing.id));
  const [cover, ...others] = listing.photos;
  const facts = listingFacts(listing, language);
  const details = facts.flatMap(({ id, label, text }) =>
    text && !LEADING_FACTS.includes(id) ? t('moderation.batch.fact', { label, text }) : []
  );
  return (
    <View style={[styles.card, isAside && styles.aside]}>
      {cover && <Picture photo={cover} size="full" contentFit="contain" style={styles.cover} />}
      <Column gap="xs" padding="sm">
        <ChoiceRow
          kind="checkbox"
          flush
          label={listing.title}
          hint={facts.find(({ id }) => id === 'price')?.text}
          checked={!isAside}
          onChange={() => onToggle(listing.id)}
        />
        {others.length > 0 && <PhotoStrip photos={others} small />}
        {listing.published && <StatusPill label={t('moderation.edited')} tone="info" />}
        <EarlierNote listing={listing} />
        {listing.description ? <AppText variant="small">{listing.description}</AppText> : null}
        <AppText variant="caption" colour="muted">
          {[listing.shop.name, ...details].join(' · ')}
        </AppText>
        {isAside && <DecisionBar {...deciding} choices={deciding.choices.filter(({ action }) => action !== 'approve')} withoutKeys />}
      </Column>
    </View>
  );
});

const useStyles = themedStyles(colours => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  aside: { borderColor: colours.danger },
  cover: { width: '100%', aspectRatio: 1, backgroundColor: colours.sunken },
}));
