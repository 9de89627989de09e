import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { serializeBackup } from '@/lib/backup';
import { ALEX, createProfile, SAM, UNICODE_NAMES } from '@test/fixtures/profiles';
import { launchApp, openScreen, pressControl } from '@test/helpers/app';
import { rejectNextCall } from '@test/helpers/environment';

const RENAMED_ALEX = { ...ALEX, name: 'Alexa', updatedAt: '2026-06-01T00:00:00.000Z' };
const BACKUP = serializeBackup({
  profiles: [RENAMED_ALEX, SAM],
  settings: { ...DEFAULT_SETTINGS, paletteId: 2 },
});

async function pickBackup(services, json) {
  const bytes = Buffer.from(json);
  services.files.pickFile.mockResolvedValueOnce({
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressControl(/^Restore a backup/);
}

it('carries six profiles with umlauts, emoji and quotes to a fresh install', async () => {
  const profiles = UNICODE_NAMES.map((name) => createProfile(name, '2000-01-01'));
  const source = await openScreen('Settings', { profiles });
  await pressControl(/^Export backup/);
  const [, json] = source.services.files.shareJsonFile.mock.lastCall;
  screen.unmount();

  const { services } = await launchApp({ profiles: [] });
  await pickBackup(services, json);
  await pressControl('Restore');
  expect(new Set((await services.repository.readAppData()).profiles)).toEqual(new Set(profiles));
});

describe('in Settings', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await openScreen('Settings'));
  });

  it('names the added and updated profiles before changing anything', async () => {
    await pickBackup(services, BACKUP);
    expect(screen.getByLabelText('Restore a backup')).toHaveTextContent(
      /Will be addedSam1.*Will be updatedAlexa1/,
    );
    expect((await services.repository.readAppData()).profiles).toEqual([ALEX]);
  });

  it('restores the settings by default', async () => {
    await pickBackup(services, BACKUP);
    await pressControl('Restore');
    expect(screen.getByRole('radio', { name: 'Sunset' })).toBeChecked();
  });

  it('keeps the settings if that option is off', async () => {
    await pickBackup(services, BACKUP);
    await pressControl('Restore settings too', 'switch');
    await pressControl('Restore');
    expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  });

  it('finds nothing to change in a backup that was just restored', async () => {
    await pickBackup(services, BACKUP);
    await pressControl('Restore');
    await pickBackup(services, BACKUP);
    expect(screen.getByLabelText('Restore a backup')).toHaveTextContent(/Already up to date2/);
  });

  it('names the invalid profile and the cause', async () => {
    await pickBackup(services, BACKUP.replace('1991-10-24', '1891-10-24'));
    expect(
      screen.getByText(
        'Profile 2 (Sam) is invalid. The birth date can’t be before 1900. Nothing was changed.',
      ),
    ).toBeOnTheScreen();
  });

  it('reports an unreadable file', async () => {
    rejectNextCall(services.files, 'pickFile');
    await pressControl(/^Restore a backup/);
    expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
  });

  it('reports a failed restore', async () => {
    rejectNextCall(services.repository, 'restoreBackup');
    await pickBackup(services, BACKUP);
    await pressControl('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('reports a failed export', async () => {
    rejectNextCall(services.files, 'shareJsonFile');
    await pressControl(/^Export backup/);
    expect(screen.getAllByText(/could not be exported/)[0]).toBeOnTheScreen();
  });
});
