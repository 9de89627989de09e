import { createFormatter } from './formatter';

const TODAY = '2027-01-12';

it.each([
  ['en', 'GB', '9 March 1943'],
  ['en', 'DE', '9 March 1943'],
  ['en', 'US', 'March 9, 1943'],
  ['de', 'US', '9. März 1943'],
])('formats a date in %s for the region %s as "%s"', (language, regionCode, expected) => {
  expect(createFormatter(language, { regionCode }, TODAY).formatFullDate('1943-03-09')).toBe(
    expected,
  );
});

it.each([
  ['00:05', false, '12:05\u00a0AM'],
  ['12:00', false, '12:00\u00a0PM'],
  ['21:33', false, '9:33\u00a0PM'],
  ['04:43', true, '04:43'],
])('formats %s with uses24HourClock %s as "%s"', (time, uses24HourClock, expected) => {
  expect(createFormatter('en', { uses24HourClock }, TODAY).formatTime(time)).toBe(expected);
});

it('ends a range across two years with the later year', () => {
  const { formatDateRange } = createFormatter('en', { regionCode: 'GB' }, TODAY);
  expect(formatDateRange('2026-12-13', '2027-10-08')).toBe('13 Dec – 8 Oct 2027');
});
