import { screen } from '@testing-library/react-native';

import { createProfile } from '@test/fixtures/profiles';
import { goToDate, listButtonNames, openScreen, pressControl } from '@test/helpers/app';

const openCalendar = (options?) => openScreen('Calendar', options);

describe('month grid', () => {
  it('has 29 cells in February 2028', async () => {
    await openCalendar();
    await goToDate('2028-02-10');
    expect(screen.getAllByLabelText(/^\d+ February 2028/)).toHaveLength(29);
  });

  it.each([
    ['GB', 'Mon'],
    ['US', 'Sun'],
  ])('starts the week in %s on %s', async (regionCode, expected) => {
    await openCalendar({ regionCode });
    expect(screen.getAllByText(/^(Sun|Mon)$/)[0]).toHaveTextContent(expected);
  });

  it.each([
    '12 January 2027, Today, Average +4, Critical day: physical',
    '22 January 2027, Average −12, Full moon',
  ])('describes a day as "%s"', async (label) => {
    await openCalendar();
    expect(listButtonNames()).toContain(label);
  });

  it('shows no value before the birth date', async () => {
    await openCalendar({ profiles: [createProfile('Mia', '2027-01-07')] });
    expect(screen.getByRole('button', { name: /^6 January 2027/ })).toHaveTextContent('6');
  });

  it('opens the analysis of a tapped day', async () => {
    await openCalendar();
    await pressControl(/^22 January 2027/);
    expect(screen.getByRole('heading', { name: 'Friday, 22 January' })).toBeOnTheScreen();
  });

  it('steps to the previous month', async () => {
    await openCalendar();
    await pressControl('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('returns to the current month', async () => {
    await openCalendar();
    await pressControl('Next month');
    await pressControl('Back to today');
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('offers the dates from birth to the end of 2100', async () => {
    await openCalendar();
    await pressControl('Go to date');
    expect(screen.getByPlaceholderText('1988-05-03 to 2100-12-31')).toBeOnTheScreen();
  });

  it('cannot step past December 2100', async () => {
    await openCalendar();
    await goToDate('2100-12-31');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('day finder', () => {
  const getResultDates = () =>
    screen.getAllByText(/^\w{3} \d+ \w{3}( \d{4})?$/).map((text) => text.props.children);

  it('ranks the maxima of the average', async () => {
    await openCalendar();
    expect(getResultDates()).toEqual(['Fri 19 Mar', 'Sun 21 Feb', 'Thu 28 Jan']);
  });

  it('applies the selected rhythm, direction and period', async () => {
    await openCalendar();
    await pressControl('Rhythm: Average');
    await pressControl('Intellectual', 'radio');
    await pressControl('Lowest', 'tab');
    await pressControl('1 month', 'tab');
    expect(getResultDates()).toEqual(['Thu 28 Jan']);
  });

  it('searches from the month shown', async () => {
    await openCalendar();
    await goToDate('2027-11-15');
    expect(screen.getByText('1 Nov – 31 Jan 2028')).toBeOnTheScreen();
  });

  it('says if the period has no such day', async () => {
    await openCalendar();
    await pressControl('Rhythm: Average');
    await pressControl('Intellectual', 'radio');
    await pressControl('1 month', 'tab');
    expect(screen.getByText(/^No such day/)).toBeOnTheScreen();
  });
});
