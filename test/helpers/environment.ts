import { createFakeServices } from '../fakes/services';
import { ALEX } from '../fixtures/profiles';

/** Sets the clock, by default to 10:30 on 2027-01-12 in Berlin, and creates services with data. */
export async function createEnvironment({
  now = '2027-01-12T09:30:00Z',
  profiles = [ALEX],
  settings = {},
  ...deviceState
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const environment = createFakeServices(deviceState);
  await environment.services.repository.restoreBackup(profiles, settings);
  return environment;
}

/** Makes the next call of `service[methodName]` reject. Logging that error does not fail the test. */
export function rejectNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('Forced failure'));
}
