import { getInstant, getUtcOffsetMinutes, getWallClock } from './timeZone';

describe('getWallClock', () => {
  it('reports the hour after midnight as 00 on the new date', () => {
    expect(getWallClock(new Date('2027-01-11T23:30:00Z'), 'Europe/Berlin')).toEqual({
      date: '2027-01-12',
      time: '00:30',
    });
  });

  it('reports the previous date west of UTC', () => {
    expect(getWallClock(new Date('2027-01-12T02:00:00Z'), 'America/New_York').date).toBe(
      '2027-01-11',
    );
  });
});

describe('getInstant', () => {
  it.each([
    ['standard time', '2027-03-27', '08:00', 'Europe/Berlin', '2027-03-27T07:00:00Z'],
    ['the first DST morning', '2027-03-28', '08:00', 'Europe/Berlin', '2027-03-28T06:00:00Z'],
    ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00Z'],
    ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
    ['UTC+14', '2027-01-12', '12:00', 'Pacific/Kiritimati', '2027-01-11T22:00:00Z'],
  ])('resolves %s', (_description, date, time, timeZone, expected) => {
    expect(getInstant(date, time, timeZone)).toEqual(new Date(expected));
  });
});

it('reports a whole-minute UTC offset for an instant with seconds', () => {
  expect(getUtcOffsetMinutes(new Date('2027-01-12T10:00:45Z'), 'Asia/Kathmandu')).toBe(345);
});
