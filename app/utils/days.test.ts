import fc from 'fast-check';
import { dayOf, endOfDay, monthFrom, weeksOf } from './days';

test('a month’s grid holds each of its days once, under its weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }), instant => {
      const day = dayOf(instant);
      const weeks = weeksOf(day);
      const days = weeks.flat().filter(Boolean);
      expect([days[0], ...days.map(one => endOfDay(one) + 1)]).toEqual([...days, monthFrom(day, 1)]);
      expect(weeks.flatMap(week => (week.includes(day) ? week.indexOf(day) : []))).toEqual([(new Date(day).getDay() + 6) % 7]);
    }),
    { seed: 3 }
  );
});
