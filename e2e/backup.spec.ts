import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { UNICODE_NAMES } from '@test/fixtures/profiles';

import { test } from './helpers/preview';

async function exportBackup(preview) {
  const download = preview.page.waitForEvent('download');
  await preview.press('Settings');
  await preview.press('Export backup');
  return readFileSync(await (await download).path(), 'utf8');
}

test('six profiles survive export, a fresh install and restore', async ({ preview }) => {
  const [firstName, ...otherNames] = UNICODE_NAMES;
  await preview.open({ sample: 'empty' });
  await preview.addProfile(firstName, '1961-12-30');
  await preview.openProfileList();
  for (const name of otherNames) await preview.addProfile(name, '1943-03-09');
  await preview.press('Back');
  const backup = await exportBackup(preview);
  expect(new Set(JSON.parse(backup).profiles.map(({ name }) => name))).toEqual(
    new Set(UNICODE_NAMES),
  );

  await preview.open();
  await preview.pickBackup(backup);
  await preview.pressInDialog('Restore');
  await preview.waitUntilSheetCloses();
  await preview.page.reload();
  expect(await exportBackup(preview)).toBe(backup);
});
