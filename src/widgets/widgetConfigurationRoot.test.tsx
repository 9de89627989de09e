import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { ALEX, SAM } from '@test/fixtures/profiles';
import { emitLayout, flushUpdates, pressControl } from '@test/helpers/app';
import { createEnvironment, rejectNextCall } from '@test/helpers/environment';
import { COMPACT_WIDGET, listTreeTexts } from '@test/helpers/widgets';

import { createWidgetConfigurationRoot } from './widgetConfigurationRoot';

let services;
let nativeCalls;

async function openConfiguration() {
  const ConfigurationRoot = createWidgetConfigurationRoot(services);
  render(
    <ConfigurationRoot
      widgetInfo={COMPACT_WIDGET}
      renderWidget={() => nativeCalls.push('draw')}
      setResult={(result) => nativeCalls.push(result)}
    />,
  );
  await flushUpdates();
}

beforeEach(async () => {
  ({ services } = await createEnvironment({ profiles: [ALEX, SAM] }));
  nativeCalls = [];
});

it('stores the selected profile and theme', async () => {
  await openConfiguration();
  await pressControl(/Sam/, 'radio');
  await pressControl('Plum', 'radio');
  await pressControl('Save');
  expect(await services.repository.readWidgetConfigs()).toEqual([
    { widgetId: 1, profileId: 'sam', theme: 'plum' },
  ]);
});

it('draws and then finishes, once despite a double tap', async () => {
  await openConfiguration();
  await pressControl('Save');
  await pressControl('Save');
  expect(nativeCalls).toEqual(['draw', 'ok']);
});

it('shows the stored choice when reopened', async () => {
  await services.repository.saveWidgetConfig({ widgetId: 1, profileId: 'sam', theme: 'plum' });
  await openConfiguration();
  expect(screen.getByRole('radio', { name: /Sam/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Plum' })).toBeChecked();
});

it('previews the selection before it is saved', async () => {
  await openConfiguration();
  await emitLayout(screen.getByLabelText(/^Preview/), 358, 200);
  await pressControl(/Sam/, 'radio');
  const [previewTree] = NativeModules.AndroidWidget.createPreview.mock.lastCall;
  expect(listTreeTexts(previewTree)[0]).toBe('Sam');
});

it('explains what happens without profiles', async () => {
  ({ services } = await createEnvironment({ profiles: [] }));
  await openConfiguration();
  expect(screen.getByText(/as soon as you add a profile/)).toBeOnTheScreen();
});

it('stays open with an error after a failed save', async () => {
  await openConfiguration();
  rejectNextCall(services.repository, 'saveWidgetConfig');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(nativeCalls).toEqual([]);
});

it('recovers from a failed read on Retry', async () => {
  rejectNextCall(services.repository, 'readWidgetConfigs');
  await openConfiguration();
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('reports cancellation', async () => {
  await openConfiguration();
  await pressControl('Cancel');
  expect(nativeCalls).toEqual(['cancel']);
});
