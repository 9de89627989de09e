import { deviceClock } from '@/adapters/deviceClock';
import { openExpoDatabase } from '@/adapters/sqlite/expoDatabase';
import { createSqliteRepository } from '@/adapters/sqlite/sqliteRepository';
import { createCityLocationSettings } from '@/domain/settings';
import { getWallClock } from '@/domain/timeZone';
import { findCity } from '@/lib/cityList';
import { searchCities } from '@/lib/citySearch';
import type { Repository } from '@/services/repository.service';

import { parameters } from '../parameters';
import { createSampleProfiles } from '../sampleProfiles';

/** Uses an in-memory database, so that a sample never changes the stored profiles. */
async function createSampleRepository(sampleName: string): Promise<Repository> {
  const repository = createSqliteRepository(() => openExpoDatabase(':memory:'));
  const today = getWallClock(deviceClock.getCurrentInstant(), deviceClock.getTimeZone()).date;
  const [location] = searchCities(parameters.city ?? '', 'en');
  const city = location && findCity(location.id);
  await repository.restoreBackup(createSampleProfiles(sampleName, today), {
    ...(city && createCityLocationSettings(city)),
    ...parameters.settings,
  });
  return repository;
}

function injectFailure(repository: Repository): Repository {
  const rejectCall = () =>
    Promise.reject(new Error(`Forced failure: fail=${parameters.fail ?? ''}`));
  if (parameters.fail === 'write') {
    return {
      ...repository,
      saveProfile: rejectCall,
      deleteProfile: rejectCall,
      updateSettings: rejectCall,
      restoreBackup: rejectCall,
      saveWidgetConfig: rejectCall,
    };
  }
  if (parameters.fail === 'read') {
    let readCount = 0;
    return {
      ...repository,
      readAppData: () => {
        readCount += 1;
        return readCount === 1 ? rejectCall() : repository.readAppData();
      },
    };
  }
  return repository;
}

export async function createPreviewRepository(): Promise<Repository> {
  const { sample } = parameters;
  return injectFailure(
    sample ? await createSampleRepository(sample) : createSqliteRepository(openExpoDatabase),
  );
}
