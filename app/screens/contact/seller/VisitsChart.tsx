import type { Visits } from '@marketplace/contract/api/contact';
import { numberText } from '@marketplace/contract/formats';
import type { Tint } from '@marketplace/contract/site/palette';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Layout';
import { usePalette } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { TYPE } from '../../../utils/theme';
import { dateText, weekdayText } from '../../../utils/time';

const BAR_HEIGHT = 48;
/** More bars than this leave no room for a figure or a name beside each. */
const MOST_LABELLED = 7;

/** Noon, on the device's clock, of a day written as "2027-01-31". */
export const middayOf = (day: string): string => `${day}T12:00`;

/** Two rows, each on its own scale, since taps are few beside views. */
export function VisitsChart({ days }: { days: Visits['days'] }) {
  const { t } = useWords();
  const isLabelled = days.length <= MOST_LABELLED;
  const named = isLabelled ? days : days.filter((_, index) => index === 0 || index === days.length - 1);
  return (
    <Column gap="sm">
      <Bars label={t('contact.visits.views')} counts={days.map(day => day.views)} colour="primary" />
      <Bars label={t('contact.visits.taps')} counts={days.map(day => day.callTaps + day.whatsappTaps)} colour="success" />
      <Row gap="xxs" justify="space-between" aria-hidden>
        {named.map(({ day }) => (
          <AppText key={day} variant="caption" colour="muted" centred grow={isLabelled} numberOfLines={1}>
            {isLabelled ? weekdayText(middayOf(day)) : dateText(middayOf(day))}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function Bars({ label, counts, colour }: { label: string; counts: number[]; colour: Tint }) {
  const { language } = useWords();
  const colours = usePalette();
  const highest = Math.max(1, ...counts);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const barOf = (count: number) => ({
    height: Math.max(2, (count / highest) * BAR_HEIGHT),
    backgroundColor: colours[count ? colour : 'border'],
  });
  return (
    <Column gap="xxs">
      <AppText variant="label">{`${label} · ${numberText(total, language)}`}</AppText>
      <Row gap="xxs" align="flex-end" aria-hidden style={styles.plot}>
        {counts.map((count, index) => (
          <Column key={index} gap="none" align="center" grow>
            {counts.length <= MOST_LABELLED && (
              <AppText variant="caption" colour="muted" numberOfLines={1}>
                {count}
              </AppText>
            )}
            <View style={[styles.bar, barOf(count)]} />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: BAR_HEIGHT + TYPE.caption.lineHeight },
  bar: { width: '100%', maxWidth: 28, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
