import fc from 'fast-check';
import { closedText, hoursText, nextOpening, WEEKDAYS } from './openingHours';

const hours = { days: [1, 2, 3, 4, 5, 6], opens: '08:00', closes: '18:00' };

test.each([
  ['kinshasa', '2027-01-06T06:59Z', 'Closed · opens at 08:00'],
  ['kinshasa', '2027-01-06T07:00Z', undefined],
  ['kinshasa', '2027-01-06T16:30Z', undefined],
  ['lubumbashi', '2027-01-06T16:30Z', 'Closed · opens tomorrow at 08:00'],
  ['goma', '2027-01-06T22:30Z', 'Closed · opens at 08:00'],
  ['matadi', '2027-01-09T17:00Z', 'Closed · opens Mon at 08:00'],
])('in %s at %s: %s', (city, instant, text) => expect(closedText({ hours, city }, Date.parse(instant), 'en')).toBe(text));

test('days in a row are written as a range', () => {
  expect(hoursText({ ...hours, days: [1, 2, 3, 6] }, 'fr')).toBe('lun.–mer., sam. · 08:00–18:00');
});

test('a shop is open within one of its spells, past midnight too, and otherwise opens at the start of the next', () => {
  const DAY = 24 * 60;
  const monday = Date.parse('2027-01-04T00:00+01:00');
  const written = minutes => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const halfHours = count => fc.nat(count - 1).map(n => n * 30);
  const holds = (days, from, to, now) => {
    const starts = [-7, 0, 7].flatMap(week => days.map(day => (week + day - 1) * DAY + from));
    const isOpen = starts.some(start => start <= now && now < start + ((to - from + DAY) % DAY || DAY));
    const next = nextOpening({ days, opens: written(from), closes: written(to) }, 'kinshasa', monday + now * 60_000);
    expect(next?.inDays).toBe(isOpen ? undefined : Math.floor(starts.find(start => start > now) / DAY) - Math.floor(now / DAY));
  };
  fc.assert(fc.property(fc.subarray(WEEKDAYS, { minLength: 1 }), halfHours(48), halfHours(48), halfHours(48 * 7), holds), {
    seed: 243,
    numRuns: 1000,
  });
});
