import { mdiCalendarBlankOutline, mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { monthFrom, weeksOf, type Day } from '../../utils/days';
import { RADIUS, TOUCH_TARGET } from '../../utils/theme';
import { dateText, monthText, weekdayText } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';

interface Choice {
  value: Day | undefined;
  onChange: (day: Day) => void;
  today: Day;
  /** Which days can be chosen besides today. */
  among: 'past' | 'future';
}

function MonthGrid({ value, onChange, today, among }: Choice) {
  const styles = useStyles();
  const { t } = useWords();
  const [month, setMonth] = useState(monthFrom(value ?? today));
  const weeks = weeksOf(month);
  const isThisMonth = month === monthFrom(today);
  const turn = (offset: number) => () => setMonth(monthFrom(month, offset));

  const cell = (day: Day) => (
    <Touchable
      key={day}
      role="radio"
      aria-label={`${weekdayText(day)} ${dateText(day)}`}
      aria-checked={day === value}
      disabled={among === 'past' ? day > today : day < today}
      onPress={() => onChange(day)}
      style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
    >
      <AppText colour={day === value ? 'onPrimary' : 'text'}>{new Date(day).getDate()}</AppText>
    </Touchable>
  );

  return (
    <Column gap="none" padding="sm">
      <Row>
        <IconButton
          icon={mdiChevronLeft}
          label={t('business.previousMonth')}
          disabled={isThisMonth && among === 'future'}
          repeats
          onPress={turn(-1)}
        />
        <AppText variant="strong" centred grow aria-live="polite">
          {monthText(month)}
        </AppText>
        <IconButton
          icon={mdiChevronRight}
          label={t('business.nextMonth')}
          disabled={isThisMonth && among === 'past'}
          repeats
          onPress={turn(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {/* The second week is always whole. */}
        {weeks[1]?.map(day => (
          <AppText key={day} variant="caption" colour="muted" centred numberOfLines={1} style={styles.blank}>
            {day && weekdayText(day)}
          </AppText>
        ))}
      </Row>
      <View role="radiogroup" aria-label={monthText(month)} style={styles.weeks}>
        {weeks.map((week, index) => (
          <Row key={index} gap="none">
            {week.map((day, weekday) => (day ? cell(day) : <View key={weekday} style={styles.blank} />))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

/** A date chosen on a calendar, the same on a phone and in a browser. */
export function DayField({ value, onChange, today, among, ...field }: FieldProps & Choice) {
  const box = useFieldBox();
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const text =
    value === undefined ? t('common.choose') : value === today ? t('business.today') : `${weekdayText(value)} ${dateText(value)}`;

  function choose(day: Day) {
    onChange(day);
    setOpen(false);
  }

  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        onPress={() => setOpen(true)}
        style={[box.box, Boolean(field.error) && box.invalid]}
      >
        <Icon path={mdiCalendarBlankOutline} size={20} colour="muted" />
        <AppText grow colour={value === undefined ? 'muted' : 'text'}>
          {text}
        </AppText>
      </Touchable>
      <Sheet visible={isOpen} title={field.label} flush onClose={() => setOpen(false)}>
        <MonthGrid value={value} onChange={choose} today={today} among={among} />
      </Sheet>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colours => ({
  // Room for six weeks, so that the arrows stay under the finger from one month to the next.
  weeks: { minHeight: 6 * TOUCH_TARGET },
  blank: { flex: 1 },
  day: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  today: { backgroundColor: colours.primarySoft },
  chosen: { backgroundColor: colours.primary },
}));
