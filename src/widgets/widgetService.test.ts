import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ALEX, SAM } from '@test/fixtures/profiles';
import { renderApp } from '@test/helpers/app';
import { createEnvironment } from '@test/helpers/environment';
import {
  COMPACT_WIDGET,
  getDrawnTexts,
  setHomeScreenWidgets,
  WIDE_WIDGET,
} from '@test/helpers/widgets';

import { createWidgetService } from './widgetService';

beforeEach(() => setHomeScreenWidgets([COMPACT_WIDGET, WIDE_WIDGET]));

it('has drawn every widget when the update resolves', async () => {
  const { services } = await createEnvironment();
  await createWidgetService(services).updateWidgets();
  expect([getDrawnTexts(1)[0], getDrawnTexts(2)[0]]).toEqual(['Alex', 'Alex']);
});

it.each([
  ['daywave://today?profileId=sam', 'Sam'],
  ['daywave://other?profileId=sam', 'Alex'],
])('after a cold start with %s shows %s', async (url, expected) => {
  const { services } = await createEnvironment({ profiles: [ALEX, SAM] });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  await renderApp({ ...services, widgets: createWidgetService(services) });
  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});
