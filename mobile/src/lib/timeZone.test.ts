import { countCalendarDays, DAY_MS, getLocalDateTime, HOUR_MS } from './timeZone';

it('agrees with the IANA database on both sides of the transition hour for 15 years', () => {
  const hourFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Tirane',
    hour: 'numeric',
  });
  const transitionHours = Array.from(
    { length: 15 * 366 },
    (_, dayIndex) => Date.UTC(2020, 0, 1) + dayIndex * DAY_MS + HOUR_MS,
  );
  const instants = transitionHours.flatMap((instant) => [instant - 1, instant]);
  const expected = instants.map((instant) => Number(hourFormat.format(instant)));

  const actual = instants.map((instant) => getLocalDateTime(instant).hour);

  expect(actual).toEqual(expected);
});

it('starts a calendar day at midnight in Tirana', () => {
  expect(countCalendarDays('2027-07-01T21:59:00Z', '2027-07-01T22:00:00Z')).toBe(1);
});

it('counts the 25-hour day at the end of summer time as one day', () => {
  expect(countCalendarDays('2027-10-31T00:00:00+02:00', '2027-10-31T23:59:00+01:00')).toBe(0);
});
