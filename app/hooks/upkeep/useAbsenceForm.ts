import { absenceFields } from '@marketplace/contract/api/upkeep';
import { useGoAwayMutation } from '../../queries/upkeep';
import { timeOnDay, type Day } from '../../utils/days';
import { useCheckedForm } from '../business/useCheckedForm';

// Not midnight, which is still the day before for a buyer in the country's other time zone.
const REOPENS_AT_MINUTE = 6 * 60;

export function useAbsenceForm(onSaved: () => void) {
  const write = useGoAwayMutation({ onSuccess: onSaved });
  return useCheckedForm({
    initial: { day: undefined as Day | undefined },
    schema: absenceFields,
    bodyOf: ({ day }) => ({ until: day && new Date(timeOnDay(day, REOPENS_AT_MINUTE)).toISOString() }),
    write,
    send: body => write.mutate({ body }),
  });
}
