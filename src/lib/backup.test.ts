import fc from 'fast-check';

import { validateName } from '@/domain/profile';
import { RHYTHM_KEYS } from '@/domain/rhythms';
import {
  createCityLocationSettings,
  createManualLocationSettings,
  DEFAULT_SETTINGS,
  EMPTY_LOCATION_SETTINGS,
} from '@/domain/settings';
import fixture from '@test/fixtures/backup-v1.json';
import { birthDateArbitrary } from '@test/helpers/arbitraries';

import { parseBackup, readBackupFile, serializeBackup } from './backup';
import { findCity } from './cityList';

const TODAY = '2027-01-12';
const FIXTURE_JSON = JSON.stringify(fixture, null, 2);
const [FIRST_PROFILE, SECOND_PROFILE] = fixture.profiles;

const parseContent = (content) => parseBackup(Uint8Array.from(Buffer.from(content)), TODAY);
const parseWithChanges = (changes) => parseContent(JSON.stringify({ ...fixture, ...changes }));

describe('a version 1 file', () => {
  it('yields its profiles', () => {
    expect(parseContent(FIXTURE_JSON).value.profiles).toEqual(fixture.profiles);
  });

  it('yields its settings, with defaults for the missing ones', () => {
    expect(parseContent(FIXTURE_JSON).value.settings).toMatchObject({
      paletteId: 2,
      showMoonLine: false,
      language: 'system',
      hiddenRhythms: [],
    });
  });

  it('resolves its location id', () => {
    expect(parseContent(FIXTURE_JSON).value.settings.locationCity.name.en).toBe('Berlin');
  });

  it('needs no settings object', () => {
    expect(parseWithChanges({ settings: undefined }).value.settings.notifyTime).toBe('08:00');
  });

  it('never yields the notification switch', () => {
    expect(
      parseWithChanges({ settings: { notifyEnabled: true } }).value.settings,
    ).not.toHaveProperty('notifyEnabled');
  });

  it('drops a reference to an unknown profile', () => {
    expect(
      parseWithChanges({ settings: { activeProfileId: 'unknown' } }).value.settings.activeProfileId,
    ).toBeNull();
  });

  it.each([
    ['a byte-order mark', `\ufeff${FIXTURE_JSON}`],
    ['CRLF line endings', FIXTURE_JSON.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(fixture, null, '\t')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(fixture).reverse()))],
    ['a timestamp at another UTC offset', FIXTURE_JSON.replace('09:15:00.000Z', '10:15:00+01:00')],
    ['unknown keys', FIXTURE_JSON.replaceAll('{', '{"unknown":1,')],
  ])('gives the same result with %s', (_description, content) => {
    expect(parseContent(content)).toEqual(parseContent(FIXTURE_JSON));
  });
});

describe('rejection', () => {
  it.each([
    ['an empty file', '', 'notJson'],
    ['a truncated file', FIXTURE_JSON.slice(0, 200), 'notJson'],
    ['Latin-1 text', Buffer.from(FIXTURE_JSON, 'latin1'), 'notUtf8'],
    ['JSON null', 'null', 'foreignFormat'],
    ['another app’s file', '{"format":"other","version":1}', 'foreignFormat'],
  ])('names the cause for %s', (_description, content, code) => {
    expect(parseContent(content)).toEqual({ ok: false, error: { code } });
  });

  it.each([
    ['a newer version', { version: 2, profiles: {} }, { code: 'newerVersion' }],
    ['missing profiles', { profiles: undefined }, { code: 'invalidField', field: 'profiles' }],
    [
      'an invalid setting',
      { settings: { manualLat: 91 } },
      { code: 'invalidField', field: 'settings.manualLat' },
    ],
    ['10,001 profiles', { profiles: Array(10_001).fill({}) }, { code: 'tooManyProfiles' }],
    [
      'duplicate ids',
      { profiles: [FIRST_PROFILE, { ...SECOND_PROFILE, id: FIRST_PROFILE.id }] },
      { code: 'duplicateId', firstName: 'Jürgen', secondName: 'Oma 🌙' },
    ],
  ])('names the cause for %s', (_description, changes, error) => {
    expect(parseWithChanges(changes)).toEqual({ ok: false, error });
  });

  it.each([
    ['name', ' ', 'nameEmpty'],
    ['birthDate', '2027-01-13', 'dateAfterToday'],
    ['birthDate', '09.03.1943', 'dateNonexistent'],
    ['birthTime', '25:00', null],
    ['color', 'red', null],
    ['updatedAt', undefined, null],
  ])('identifies the profile whose %s is %j', (field, value, violation) => {
    const { error } = parseWithChanges({
      profiles: [FIRST_PROFILE, { ...SECOND_PROFILE, [field]: value }],
    });
    expect(error).toMatchObject({ code: 'invalidProfile', index: 1, field, violation });
  });

  it('does not read a file of more than 5 MB', async () => {
    const readBytes = jest.fn();
    expect(await readBackupFile({ byteCount: 5 * 1024 * 1024 + 1, readBytes }, TODAY)).toEqual({
      ok: false,
      error: { code: 'tooLarge' },
    });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('properties', () => {
  const timestampArbitrary = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const timeArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(11, 16));
  const degreesArbitrary = fc
    .integer({ min: -900_000, max: 900_000 })
    .map((value) => value / 10_000);
  const profileArbitrary = fc.record({
    id: fc.uuid(),
    name: fc.string({ unit: 'grapheme' }).filter((name) => validateName(name).value === name),
    birthDate: birthDateArbitrary,
    birthTime: fc.option(timeArbitrary),
    color: fc.option(fc.stringMatching(/^#[0-9a-f]{6}$/)),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  });
  const locationArbitrary = fc.oneof(
    fc.constantFrom(EMPTY_LOCATION_SETTINGS, createCityLocationSettings(findCity('2950159'))),
    fc.record({ lat: degreesArbitrary, lon: degreesArbitrary }).map(createManualLocationSettings),
  );
  const preferencesArbitrary = fc.record({
    notifyTime: timeArbitrary,
    paletteId: fc.nat(4),
    showMoonLine: fc.boolean(),
    hiddenRhythms: fc.subarray([...RHYTHM_KEYS]),
  });

  it('round-trips any valid data', () => {
    const profilesArbitrary = fc.uniqueArray(profileArbitrary, { selector: ({ id }) => id });
    fc.assert(
      fc.property(
        profilesArbitrary,
        locationArbitrary,
        preferencesArbitrary,
        (profiles, location, preferences) => {
          const settings = { ...DEFAULT_SETTINGS, ...location, ...preferences };
          expect(parseContent(serializeBackup({ profiles, settings })).value).toEqual({
            profiles,
            settings: { ...settings, notifyEnabled: undefined },
          });
        },
      ),
    );
  });

  it('never throws on mutated bytes', () => {
    const mutationsArbitrary = fc.array(fc.tuple(fc.nat(FIXTURE_JSON.length), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(mutationsArbitrary, (mutations) => {
        const bytes = Buffer.from(FIXTURE_JSON);
        for (const [index, byte] of mutations) bytes[index] = byte;
        expect(() => parseContent(bytes)).not.toThrow();
      }),
      { numRuns: 2000 },
    );
  });
});
