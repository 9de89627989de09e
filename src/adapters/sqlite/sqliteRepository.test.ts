import { ALEX, SAM } from '@test/fixtures/profiles';
import { createTestDatabase } from '@test/helpers/database';

import { createSqliteRepository } from './sqliteRepository';

let database;

const openRepository = () => createSqliteRepository(async () => database);

beforeEach(async () => {
  database = createTestDatabase();
  await openRepository().saveProfile(ALEX);
});

it('records schema version 1', async () => {
  expect(await database.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('keeps the data when the database is opened again', async () => {
  expect((await openRepository().readAppData()).profiles).toEqual([ALEX]);
});

it('opens one connection for concurrent calls', async () => {
  const openDatabase = jest.fn(async () => database);
  const repository = createSqliteRepository(openDatabase);
  await Promise.all([repository.readAppData(), repository.readWidgetConfigs()]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('retries a failed open', async () => {
  const repository = createSqliteRepository(
    jest.fn(async () => database).mockRejectedValueOnce(new Error('locked')),
  );
  await expect(repository.readAppData()).rejects.toThrow('locked');
  expect((await repository.readAppData()).profiles).toEqual([ALEX]);
});

it('rejects a newer schema without resetting it', async () => {
  await database.execAsync('PRAGMA user_version = 99');
  await expect(openRepository().readAppData()).rejects.toThrow('user_version 99');
  expect(await database.getAllAsync('SELECT name FROM profiles')).toEqual([{ name: 'Alex' }]);
});

it.each([
  ['restoreBackup', [[SAM], { paletteId: 1 }]],
  ['deleteProfile', ['alex', null]],
])('rolls back %s if its settings write fails', async (methodName, parameters) => {
  const repository = openRepository();
  const expected = await repository.readAppData();
  await database.execAsync(
    "CREATE TRIGGER failWrite BEFORE INSERT ON settings BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(repository[methodName](...parameters)).rejects.toThrow('disk full');
  expect(await repository.readAppData()).toEqual(expected);
});
