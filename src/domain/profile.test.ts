import { parseBirthDate, validateName } from './profile';

const TODAY = '2027-01-12';

describe('validateName', () => {
  it('trims surrounding spaces', () => {
    expect(validateName('  Kim ')).toEqual({ ok: true, value: 'Kim' });
  });

  it('replaces a pasted line break with a space', () => {
    expect(validateName('Kim\r\nLee')).toEqual({ ok: true, value: 'Kim Lee' });
  });

  it('rejects a name of only spaces', () => {
    expect(validateName('   ')).toEqual({ ok: false, error: 'nameEmpty' });
  });

  it('accepts 40 emoji as 40 code points', () => {
    expect(validateName('🌙'.repeat(40)).ok).toBe(true);
  });

  it('rejects 41 code points', () => {
    expect(validateName('a'.repeat(41))).toEqual({ ok: false, error: 'nameTooLong' });
  });
});

describe('parseBirthDate', () => {
  it.each([
    ['1', '1', '1900', '1900-01-01'],
    ['12', '01', '2027', '2027-01-12'],
    ['29', '2', '2024', '2024-02-29'],
    ['9.', '3.', ' 1943 ', '1943-03-09'],
    ['９', '３', '１９４３', '1943-03-09'],
  ])('reads day "%s", month "%s", year "%s" as %s', (day, month, year, expected) => {
    expect(parseBirthDate({ day, month, year }, TODAY)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['', '4', '1990', 'dateIncomplete'],
    ['1', '4', '90', 'yearNotFourDigits'],
    ['31', '4', '1990', 'dateNonexistent'],
    ['29', '2', '2023', 'dateNonexistent'],
    ['0', '4', '1990', 'dateNonexistent'],
    ['x', '4', '1990', 'dateNonexistent'],
    ['31', '12', '1899', 'dateBefore1900'],
    ['13', '1', '2027', 'dateAfterToday'],
  ])('rejects day "%s", month "%s", year "%s" with %s', (day, month, year, error) => {
    expect(parseBirthDate({ day, month, year }, TODAY)).toEqual({ ok: false, error });
  });
});
