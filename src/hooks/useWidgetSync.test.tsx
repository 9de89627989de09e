import { ALEX, SAM } from '@test/fixtures/profiles';
import { emitEvent, launchApp, pressControl } from '@test/helpers/app';

let updateWidgets;
let device;

beforeEach(async () => {
  const environment = await launchApp({ profiles: [ALEX, SAM] });
  device = environment.device;
  updateWidgets = environment.services.widgets.updateWidgets.mockClear();
});

it('updates on foreground', async () => {
  await emitEvent(device.foreground);
  expect(updateWidgets).toHaveBeenCalledTimes(1);
});

it.each([
  ['the active profile', /^Switch profile/, /Sam/],
  ['the palette', 'Settings', 'Forest'],
])('updates after a change of %s', async (_description, buttonName, optionName) => {
  await pressControl(buttonName);
  await pressControl(optionName, 'radio');
  expect(updateWidgets).toHaveBeenCalledTimes(1);
});

it('does not update after a change that no widget shows', async () => {
  await pressControl('Settings');
  await pressControl('Daily values', 'switch');
  expect(updateWidgets).not.toHaveBeenCalled();
});
