import {
  addCalendarDays,
  addCalendarMonths,
  clampDate,
  countDays,
  isIsoDate,
} from './calendarDate';

it('counts 181 days across the start of daylight saving time', () => {
  expect(countDays('2026-01-01', '2026-07-01')).toBe(181);
});

it('counts negative days to an earlier date', () => {
  expect(countDays('2000-01-01', '1999-12-30')).toBe(-2);
});

it('treats 1900 as a common year', () => {
  expect(addCalendarDays('1900-02-28', 1)).toBe('1900-03-01');
});

it('adds months across a year boundary', () => {
  expect(addCalendarMonths('2027-12-01', 2)).toBe('2028-02-01');
});

it.each([
  ['1999-12-31', '2000-01-01'],
  ['2050-06-01', '2050-06-01'],
  ['2101-01-01', '2100-12-31'],
])('clamps %s to %s', (date, expected) => {
  expect(clampDate(date, '2000-01-01')).toBe(expected);
});

it.each(['2023-02-29', '2023-13-01', '2023-1-1', '2023-01-01T00:00', ''])(
  'rejects "%s" as an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);
