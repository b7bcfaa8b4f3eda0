import { weekdayName, WEEKDAYS, type OpeningHours } from '@marketplace/contract/shops/openingHours';
import { mdiClockOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { Callout } from '../../components/ui/Callout';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { useWords } from '../../hooks/useWords';

const USUAL_HOURS: OpeningHours = { days: [1, 2, 3, 4, 5, 6], opens: '08:00', closes: '18:00' };

/** Every half hour, starting where the likely choices are. */
const timesFrom = (hour: number) =>
  Array.from({ length: 48 }, (_, step) => {
    const value = new Date((hour * 60 + step * 30) * 60_000).toISOString().slice(11, 16);
    return { value, label: value, aliases: [value.replace(':', 'h')] };
  });
const TIMES = { opens: timesFrom(5), closes: timesFrom(15) };

interface Props {
  hours: OpeningHours | null;
  daysError?: string;
  onChange: (hours: OpeningHours | null) => void;
}

export function HoursField({ hours, daysError, onChange }: Props) {
  const { t, language } = useWords();
  const toggled = (days: number[], day: number) => (days.includes(day) ? days.filter(other => other !== day) : [...days, day].sort());
  return (
    <Column gap="sm">
      <ChoiceRow
        flush
        kind="switch"
        icon={mdiClockOutline}
        label={t('shops.hours.show')}
        hint={t('shops.hours.hint')}
        checked={hours !== null}
        onChange={isOn => onChange(isOn ? USUAL_HOURS : null)}
      />
      {hours && (
        <>
          <FieldFrame label={t('shops.hours.days')} error={daysError}>
            <ChipRow>
              {WEEKDAYS.map(day => (
                <Chip
                  key={day}
                  label={weekdayName(day, language)}
                  selected={hours.days.includes(day)}
                  onPress={() => onChange({ ...hours, days: toggled(hours.days, day) })}
                />
              ))}
            </ChipRow>
          </FieldFrame>
          <Row wrap align="flex-start">
            {(['opens', 'closes'] as const).map(end => (
              <SelectField
                key={end}
                label={t(`shops.hours.${end}`)}
                options={TIMES[end]}
                value={hours[end]}
                placeholder={hours[end]}
                onChange={time => onChange({ ...hours, [end]: time })}
                style={styles.time}
              />
            ))}
          </Row>
          {hours.closes <= hours.opens && <Callout text={t('shops.hours.overnight')} />}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 120 } });
