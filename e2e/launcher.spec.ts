import { expect } from '@playwright/test';

import { test } from './helpers/preview';
import { openScene } from './helpers/scenes';

test('a tap on a configured widget opens Today for its profile', async ({ preview }) => {
  await openScene(preview, 'widget-configuration');
  await preview.press('Sam', 'radio');
  await preview.press('Save');
  await preview.press('Sam, Tuesday, 12 January', 'group');
  await expect(preview.getControl('heading', 'Sam')).toBeVisible();
});

test('switching the notification on schedules seven', async ({ preview }) => {
  await preview.open({ sample: 'family' });
  await preview.press('Settings');
  await preview.press('Daily notification', 'switch');
  await expect(preview.getControl('switch', 'Daily notification')).toBeChecked();
  await preview.openLauncher();
  await expect(preview.getText('Scheduled notifications: 7')).toBeVisible();
});
