import { createSqliteRepository } from '@/adapters/sqlite/sqliteRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createMemoryRepository } from './fakes/memoryRepository';
import { ALEX, createProfile, KIM, SAM, SPECIAL_NAMES, UNICODE_NAMES } from './fixtures/profiles';
import { createTestDatabase } from './helpers/database';

describe.each([
  ['in-memory fake', createMemoryRepository],
  ['SQLite', () => createSqliteRepository(async () => createTestDatabase())],
])('%s', (_name, createRepository) => {
  let repository;

  beforeEach(() => {
    repository = createRepository();
  });

  it('starts without profiles and with the default settings', async () => {
    expect(await repository.readAppData()).toEqual({ profiles: [], settings: DEFAULT_SETTINGS });
  });

  it.each([...SPECIAL_NAMES, ...UNICODE_NAMES, '007'])(
    'stores the name %s unchanged',
    async (name) => {
      const profile = createProfile(name, '2000-01-01', { birthTime: '06:45', color: '#14b8a6' });
      await repository.saveProfile(profile);
      expect((await repository.readAppData()).profiles).toEqual([profile]);
    },
  );

  it('updates a profile with the same id', async () => {
    await repository.saveProfile(ALEX);
    const { profiles } = await repository.saveProfile({ ...ALEX, name: 'Alexa' });
    expect(profiles).toEqual([{ ...ALEX, name: 'Alexa' }]);
  });

  it('keeps both of two concurrent settings changes', async () => {
    await Promise.all([
      repository.updateSettings({ paletteId: 3 }),
      repository.updateSettings({ hiddenRhythms: ['physical'] }),
    ]);
    expect((await repository.readAppData()).settings).toMatchObject({
      paletteId: 3,
      hiddenRhythms: ['physical'],
    });
  });

  it('activates the first restored profile if none is active', async () => {
    const { settings } = await repository.restoreBackup([SAM, ALEX], {});
    expect(settings.activeProfileId).toBe('sam');
  });

  describe('with two profiles and a widget', () => {
    const WIDGET_CONFIG = { widgetId: 7, profileId: 'sam', theme: 'plum' };

    beforeEach(async () => {
      await repository.saveProfile(ALEX);
      await repository.saveProfile(SAM);
      await repository.saveWidgetConfig(WIDGET_CONFIG);
    });

    it('has the first profile active', async () => {
      expect((await repository.readAppData()).settings.activeProfileId).toBe('alex');
    });

    it('activates the successor of a deleted active profile', async () => {
      expect(await repository.deleteProfile('alex', 'sam')).toMatchObject({
        profiles: [SAM],
        settings: { activeProfileId: 'sam' },
      });
    });

    it('keeps the active profile when another is deleted', async () => {
      expect((await repository.deleteProfile('sam', null)).settings.activeProfileId).toBe('alex');
    });

    it('clears a deleted profile from the notification', async () => {
      await repository.updateSettings({ notifyProfileId: 'sam' });
      expect((await repository.deleteProfile('sam', 'alex')).settings.notifyProfileId).toBeNull();
    });

    it('clears a deleted profile from widgets', async () => {
      await repository.deleteProfile('sam', 'alex');
      expect(await repository.readWidgetConfigs()).toEqual([{ ...WIDGET_CONFIG, profileId: null }]);
    });

    it('keeps the widget of an edited profile', async () => {
      await repository.saveProfile({ ...SAM, name: 'Samira' });
      expect(await repository.readWidgetConfigs()).toEqual([WIDGET_CONFIG]);
    });

    it('stores an unknown widget profile as null', async () => {
      await repository.saveWidgetConfig({ ...WIDGET_CONFIG, profileId: 'unknown' });
      expect(await repository.readWidgetConfigs()).toEqual([{ ...WIDGET_CONFIG, profileId: null }]);
    });

    it('deletes a widget configuration', async () => {
      await repository.deleteWidgetConfig(7);
      expect(await repository.readWidgetConfigs()).toEqual([]);
    });

    it('restores without deleting a local profile', async () => {
      expect((await repository.restoreBackup([KIM], {})).profiles).toEqual([ALEX, SAM, KIM]);
    });

    it.each([
      ['later', '2026-01-01T00:00:01Z', 'Alexa'],
      ['equal', '2026-01-01T00:00:00Z', 'Alex'],
      ['earlier', '2026-01-01T00:30:00+01:00', 'Alex'],
    ])(
      'for a restored profile with %s updatedAt %s keeps %s',
      async (_description, updatedAt, expected) => {
        const { profiles } = await repository.restoreBackup(
          [{ ...ALEX, name: 'Alexa', updatedAt }],
          {},
        );
        expect(profiles[0].name).toBe(expected);
      },
    );

    it('keeps the active profile if the restored settings name none', async () => {
      const { settings } = await repository.restoreBackup([], { activeProfileId: null });
      expect(settings.activeProfileId).toBe('alex');
    });

    it('changes nothing on a second restore', async () => {
      const expected = await repository.restoreBackup([KIM], { paletteId: 1 });
      expect(await repository.restoreBackup([KIM], { paletteId: 1 })).toEqual(expected);
    });
  });
});
