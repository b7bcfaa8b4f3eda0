import { hasDayBegun } from './bookkeeping';

test.each([
  ['2027-03-09T12:00+01:00', '2027-03-10T08:00+01:00', true],
  ['2027-03-10T23:59+01:00', '2027-03-10T08:00+01:00', true],
  ['2027-03-11T00:00+01:00', '2027-03-10T08:00+01:00', false],
  ['2027-03-11T12:00+02:00', '2027-03-10T23:59+02:00', false],
  // It is still the 10th in Kinshasa.
  ['2027-03-11T12:00+02:00', '2027-03-11T00:00+02:00', true],
])('whether the day of %s has begun at %s', (instant, now, hasBegun) => {
  expect(hasDayBegun(Date.parse(instant), Date.parse(now))).toBe(hasBegun);
});
