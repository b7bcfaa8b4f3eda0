import { mdiCheckAll } from '@mdi/js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Column, Row } from '../../../components/ui/Layout';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useBatch } from '../../../hooks/moderation/useBatch';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../utils/theme';
import { BatchCard } from './BatchCard';

/** The button comes after the last card, so that nothing is approved without passing before the moderator's eyes. */
export function BatchGrid({ onLeave }: { onLeave: () => void }) {
  const { t } = useWords();
  const { isPhone, isDesktop } = useWidth();
  const batch = useBatch();
  const { listings, count } = batch;
  if (batch.error) return <ErrorState error={batch.error} onRetry={batch.loadNext} />;
  if (!listings)
    return (
      <Column padding="md">
        <SkeletonRows />
      </Column>
    );
  const leave = { label: t('moderation.batch.leave'), onPress: onLeave };
  if (listings.length === 0)
    return (
      <EmptyState
        icon={mdiCheckAll}
        tone="success"
        title={t('moderation.batch.none')}
        hint={t('moderation.batch.noneHint')}
        action={leave}
      />
    );

  const cell = { width: isPhone ? '100%' : isDesktop ? '25%' : '50%' } as const;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Row>
        <Column grow>
          <AppText variant="small" colour="muted">
            {t('moderation.batch.hint')}
          </AppText>
        </Column>
        <Button {...leave} variant="plain" compact />
      </Row>
      <View style={styles.grid}>
        {listings.map(listing => (
          <View key={listing.id} style={[styles.cell, cell]}>
            <BatchCard listing={listing} isAside={batch.isAside(listing.id)} onToggle={batch.toggle} onDecided={batch.drop} />
          </View>
        ))}
      </View>
      <Button
        label={count ? t('moderation.batch.approve', { count }) : t('moderation.next')}
        busy={batch.isApproving}
        onPress={batch.approve}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.sm, padding: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  cell: { padding: SPACE.xs },
});
