import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '@test/fixtures/profiles';
import { advanceTime, emitEvent, flushUpdates, pressControl } from '@test/helpers/app';
import {
  ANIMATION_MILLISECONDS,
  openChart,
  panChart,
  pinchChart,
  tapChartDay,
} from '@test/helpers/chart';

const getChart = () => screen.getByRole('adjustable', { name: 'Biorhythm chart' });

describe('viewport', () => {
  it('ends the momentum exactly at the first day', async () => {
    await openChart();
    await panChart(10, 4000);
    await advanceTime(3000);
    expect(screen.getByText('13 Dec – 11 Jan 2027')).toBeOnTheScreen();
  });

  it('pinches around the focal point', async () => {
    await openChart();
    await pinchChart(2, 0);
    expect(screen.getByText('7 Jan – 21 Jan 2027')).toBeOnTheScreen();
  });

  it.each(['14 days', '90 days', '300 days'])('zooms with the button "%s"', async (label) => {
    await openChart();
    await pressControl(label, 'tab');
    await advanceTime(ANIMATION_MILLISECONDS);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('returns with the button "Today"', async () => {
    await openChart();
    await panChart(-900);
    await pressControl('Today');
    await advanceTime(ANIMATION_MILLISECONDS);
    expect(screen.getByText('7 Jan – 5 Feb 2027')).toBeOnTheScreen();
  });
});

describe('selected day', () => {
  it('steps to the next day', async () => {
    await openChart();
    await pressControl('Next day');
    expect(screen.getByText('Tomorrow · Average −6')).toBeOnTheScreen();
  });

  it('names a double critical day', async () => {
    await openChart();
    await tapChartDay(7);
    expect(screen.getByText('Double critical day: emotional, intellectual')).toBeOnTheScreen();
  });

  it('shows lunar values if they are on', async () => {
    await openChart({ settings: { showLunarValues: true } });
    await tapChartDay(10);
    expect(screen.getByText('Full moon 100 %')).toBeOnTheScreen();
  });

  it('opens the analysis of that day', async () => {
    await openChart();
    await tapChartDay(10);
    await pressControl('Analysis');
    expect(screen.getByText('Low · −52')).toBeOnTheScreen();
  });

  it('says that a day is before the birth date', async () => {
    await openChart({ profiles: [createProfile('Mia', '2027-01-07')] });
    await tapChartDay(-5);
    await pressControl('Previous day');
    expect(screen.getByText('This day is before the birth date.')).toBeOnTheScreen();
  });

  it('steps and speaks for a screen reader', async () => {
    await openChart();
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await flushUpdates();
    expect(getChart()).toHaveAccessibilityValue({
      text: 'Wednesday, 13 January, Physical −14, Emotional −97, Intellectual +95, Average −6',
    });
  });
});

describe('idle timeout', () => {
  const SELECTED_DATE = 'Friday, 22 January';
  const fireTouch = (eventName, touches) =>
    fireEvent(screen.getByText('30 days'), eventName, { nativeEvent: { touches } });
  let device;

  beforeEach(async () => {
    ({ device } = await openChart());
    await tapChartDay(10);
  });

  it('restarts on any touch', async () => {
    await advanceTime(9000);
    fireTouch('touchStart', [{}]);
    fireTouch('touchEnd', []);
    await advanceTime(9000);
    expect(screen.getByText(SELECTED_DATE)).toBeOnTheScreen();
  });

  it('does not run while a finger is down', async () => {
    fireTouch('touchStart', [{}]);
    await advanceTime(15_000);
    expect(screen.getByText(SELECTED_DATE)).toBeOnTheScreen();
  });

  it.each([
    ['the options sheet is open', 'Chart options', 'Close'],
    ['the profile switcher is open', /^Switch profile/, 'Close'],
    ['the screen is unfocused', 'Analysis', 'Back'],
  ])('does not run while %s', async (_description, openingButton, closingButton) => {
    await pressControl(openingButton);
    await advanceTime(15_000);
    await pressControl(closingButton);
    expect(screen.getByText(SELECTED_DATE)).toBeOnTheScreen();
  });

  it('does not run while a screen reader is on', async () => {
    await emitEvent(device.screenReader, true);
    await advanceTime(15_000);
    expect(screen.getByText(SELECTED_DATE)).toBeOnTheScreen();
  });
});

describe('options', () => {
  it.each([
    ['Secondary rhythms', 'switch', 8],
    ['Composite rhythms', 'switch', 10],
    ['Emotional', 'checkbox', 3],
  ])('after toggling "%s" (%s) draws %d curves', async (name, role, expectedCount) => {
    await openChart();
    await pressControl('Chart options');
    await pressControl(name, role);
    await pressControl('Close');
    expect(screen.getAllByTestId(/^curve-/)).toHaveLength(expectedCount);
  });

  it('draws value labels only while "Daily values" is on', async () => {
    await openChart();
    expect(getChart()).not.toHaveTextContent(/\+99/);
    await pressControl('Chart options');
    await pressControl('Daily values', 'switch');
    await pressControl('Close');
    expect(getChart()).toHaveTextContent(/\+99/);
  });
});
