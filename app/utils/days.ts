/** A calendar day is its first moment in the device's zone. */
export type Day = number;

const at = (instant: number, change: (date: Date) => number): number => change(new Date(instant));

export const dayOf = (instant: number): Day => at(instant, date => date.setHours(0, 0, 0, 0));
export const endOfDay = (day: Day): number => at(day, date => date.setHours(23, 59, 59, 999));
export const timeOnDay = (day: Day, minutes: number): number => at(day, date => date.setHours(0, minutes, 0, 0));

/** The first day of the month, `offset` months from that of `day`. */
export const monthFrom = (day: Day, offset = 0): Day => at(day, date => date.setMonth(date.getMonth() + offset, 1));

/** The month's weeks, Monday first, with null for the days of other months. */
export function weeksOf(month: Day): (Day | null)[][] {
  const first = new Date(monthFrom(month));
  const blanks = (first.getDay() + 6) % 7;
  const length = new Date(first.getFullYear(), first.getMonth() + 1, 0).getDate();
  const dayAt = (number: number) => (number < 1 || number > length ? null : at(first.getTime(), date => date.setDate(number)));
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => dayAt(week * 7 + weekday - blanks + 1))
  );
}
