import {
  findExtrema,
  findNextAverageExtrema,
  findNextCriticalDate,
  findNextCriticalDates,
} from './forecast';

const BIRTH_DATE = '1988-05-03';

describe('critical days', () => {
  it('includes a critical start date', () => {
    expect(findNextCriticalDates(BIRTH_DATE, '2027-01-12', 'physical', 3)).toEqual([
      '2027-01-12',
      '2027-01-24',
      '2027-02-04',
    ]);
  });

  it('starts at the birth date if the start date is earlier', () => {
    expect(findNextCriticalDates('2000-01-01', '1999-01-01', 'emotional', 2)).toEqual([
      '2000-01-01',
      '2000-01-15',
    ]);
  });

  it('finds the earliest across the primary rhythms', () => {
    expect(findNextCriticalDate(BIRTH_DATE, '2027-01-13')).toBe('2027-01-19');
  });
});

describe('findNextAverageExtrema', () => {
  it('finds the next maximum and minimum', () => {
    expect(findNextAverageExtrema(BIRTH_DATE, '2027-01-12')).toEqual({
      maximumDate: '2027-01-28',
      minimumDate: '2027-01-18',
    });
  });

  it('includes an extremum on the start date', () => {
    expect(findNextAverageExtrema(BIRTH_DATE, '2027-01-28').maximumDate).toBe('2027-01-28');
  });
});

describe('findExtrema', () => {
  const findDates = (query) =>
    findExtrema(BIRTH_DATE, {
      measureKey: 'intellectual',
      kind: 'maximum',
      startDate: '2027-02-01',
      endDate: '2027-04-30',
      ...query,
    }).map(({ date }) => date);

  it('returns one day per maximum', () => {
    expect(findDates({ endDate: '2027-02-28' })).toEqual(['2027-02-13']);
  });

  it('ranks equal maxima by the higher average', () => {
    expect(findDates({})).toEqual(['2027-03-18', '2027-04-20', '2027-02-13']);
  });

  it('ranks equal minima by the lower average', () => {
    expect(findDates({ measureKey: 'emotional', kind: 'minimum' })).toEqual([
      '2027-03-09',
      '2027-02-09',
      '2027-04-06',
    ]);
  });

  it('returns at most five days', () => {
    expect(findDates({ endDate: '2028-01-31' })).toHaveLength(5);
  });

  it('returns nothing before the birth date', () => {
    expect(findDates({ startDate: '1987-01-01', endDate: '1987-12-31' })).toEqual([]);
  });
});
