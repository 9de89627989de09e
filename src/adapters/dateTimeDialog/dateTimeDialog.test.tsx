import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { flushUpdates, pressControl } from '@test/helpers/app';
import { createEnvironment } from '@test/helpers/environment';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

async function openDialog(Dialog, props) {
  const { services } = await createEnvironment();
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <AppProviders services={services}>
      <Dialog title="Title" {...props} {...callbacks} />
    </AppProviders>,
  );
  await flushUpdates();
  return callbacks;
}

describe('Android', () => {
  const getPickerOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens in UTC with both date limits', async () => {
    await openDialog(AndroidDateTimeDialog, {
      mode: 'date',
      value: '1969-07-20',
      dateRange: { minimumDate: '1943-03-09', maximumDate: '2100-12-31' },
    });
    expect(getPickerOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('1969-07-20T12:00:00Z'),
      minimumDate: new Date('1943-03-09T12:00:00Z'),
      maximumDate: new Date('2100-12-31T12:00:00Z'),
    });
  });

  it('confirms a time as HH:mm', async () => {
    const { onConfirm } = await openDialog(AndroidDateTimeDialog, { mode: 'time', value: '12:00' });
    getPickerOptions().onValueChange({}, new Date('2000-01-01T00:30:00Z'));
    expect(onConfirm).toHaveBeenCalledWith('00:30');
  });
});

describe('iOS', () => {
  it('confirms the selected date on Done', async () => {
    const { onConfirm } = await openDialog(IosDateTimeDialog, {
      mode: 'date',
      value: '2027-01-12',
    });
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date('2031-05-17T12:00:00Z')));
    await pressControl('Done');
    expect(onConfirm.mock.calls).toEqual([['2031-05-17']]);
  });
});
