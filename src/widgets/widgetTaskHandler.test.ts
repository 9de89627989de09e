import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { ALEX, createProfile, SAM, SPECIAL_NAMES } from '@test/fixtures/profiles';
import { createEnvironment, rejectNextCall } from '@test/helpers/environment';
import {
  COMPACT_WIDGET,
  getDrawnTexts,
  getDrawnTrees,
  setHomeScreenWidgets,
  WIDE_WIDGET,
} from '@test/helpers/widgets';

import { createWidgetTaskHandler } from './widgetTaskHandler';

/** Runs the headless task as Android does, through the library's registration. */
async function runTask(services, widgetAction = 'WIDGET_UPDATE', widget = COMPACT_WIDGET) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  setHomeScreenWidgets([widget]);
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, ...widget });
}

async function drawWidget(options?, widget?) {
  const { services } = await createEnvironment(options);
  await runTask(services, 'WIDGET_UPDATE', widget);
}

describe('content', () => {
  it('has the name, date, values and critical flag', async () => {
    await drawWidget();
    expect(getDrawnTexts(1)).toEqual(['Alex', '12 Jan', '+14', '−100', '+99', 'Critical day']);
  });

  it('adds the moon phase in the wide widget', async () => {
    await drawWidget({}, WIDE_WIDGET);
    expect(getDrawnTexts(2)).toContain('Waxing crescent');
  });

  it('adds three curves in the wide widget', async () => {
    await drawWidget({}, WIDE_WIDGET);
    expect(JSON.stringify(getDrawnTrees(2).light).match(/M[-\d.]+ \d+c/g)).toHaveLength(3);
  });

  it('uses the app language', async () => {
    await drawWidget({ settings: { language: 'de' } });
    expect(getDrawnTexts(1)).toContain('Kritischer Tag');
  });

  it('has a spoken label', async () => {
    await drawWidget();
    expect(getDrawnTrees(1).light.props.accessibilityLabel).toBe(
      'Alex, Tuesday, 12 January, Physical +14, Emotional −100, Intellectual +99, Critical day: physical',
    );
  });

  it('links to Today for its profile', async () => {
    await drawWidget();
    expect(getDrawnTrees(1).light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'daywave://today?profileId=alex' },
    });
  });

  it('never contains the birth date', async () => {
    await drawWidget({}, WIDE_WIDGET);
    expect(JSON.stringify(getDrawnTrees(2))).not.toMatch(/1988|May/);
  });

  it.each(SPECIAL_NAMES)('shows the name %s as typed', async (name) => {
    await drawWidget({ profiles: [createProfile(name, '2000-01-01')] });
    expect(getDrawnTexts(1)[0]).toBe(name);
  });

  it('follows the system colour scheme by default', async () => {
    await drawWidget();
    expect(getDrawnTrees(1)).toMatchObject({
      light: { props: { backgroundColor: '#ffffff' } },
      dark: { props: { backgroundColor: '#18181b' } },
    });
  });
});

describe('task', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await createEnvironment({
      profiles: [ALEX, SAM],
      settings: { notifyEnabled: true },
    }));
  });

  it('applies the stored configuration', async () => {
    await services.repository.saveWidgetConfig({ widgetId: 1, profileId: 'sam', theme: 'forest' });
    await runTask(services);
    expect(getDrawnTrees(1).light.props).toMatchObject({
      backgroundColor: '#0f2f27',
      accessibilityLabel: expect.stringMatching(/^Sam/),
    });
  });

  it('stores nothing when a widget is added', async () => {
    await runTask(services, 'WIDGET_ADDED');
    expect(await services.repository.readWidgetConfigs()).toEqual([]);
  });

  it('deletes the row of a removed widget', async () => {
    await services.repository.saveWidgetConfig({ widgetId: 1, profileId: null, theme: 'dark' });
    await runTask(services, 'WIDGET_DELETED');
    expect(await services.repository.readWidgetConfigs()).toEqual([]);
  });

  it('draws the error state after a failed read', async () => {
    rejectNextCall(services.repository, 'readAppData');
    await runTask(services);
    expect(getDrawnTexts(1)).toEqual(['Values unavailable', 'Tap to open Daywave']);
  });

  it('adds future notifications without cancelling any', async () => {
    await runTask(services);
    expect(services.notifications.extendSchedule.mock.lastCall[0].at(-1).id).toBe(
      'daily-2027-01-19',
    );
    expect(services.notifications.replaceSchedule).not.toHaveBeenCalled();
  });

  it('completes if scheduling fails', async () => {
    rejectNextCall(services.notifications, 'extendSchedule');
    await expect(runTask(services)).resolves.toBeUndefined();
  });
});
