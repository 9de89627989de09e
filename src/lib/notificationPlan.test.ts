import { ALEX, createProfile, SPECIAL_NAMES } from '@test/fixtures/profiles';
import { createEnvironment } from '@test/helpers/environment';

import { createContentContext } from './contentContext';
import { planNotifications } from './notificationPlan';

async function createPlan({ settings = {}, ...options } = {}) {
  const { services } = await createEnvironment({
    now: '2027-01-12T05:00:00Z',
    ...options,
    settings: { notifyEnabled: true, ...settings },
  });
  return planNotifications(
    await services.repository.readAppData(),
    createContentContext(services, 'en'),
  );
}

it('has the name, the critical flag and the three values', async () => {
  const [first] = await createPlan();
  expect(first).toEqual({
    id: 'daily-2027-01-12',
    instant: new Date('2027-01-12T07:00:00Z'),
    title: 'Alex · Critical day',
    body: 'Physical +14 · Emotional −100 · Intellectual +99',
    profileId: ALEX.id,
  });
});

it('starts tomorrow once today’s time has passed', async () => {
  const plan = await createPlan({ now: '2027-01-12T07:00:00Z' });
  expect(plan.map(({ id }) => id.slice(-2))).toEqual(['13', '14', '15', '16', '17', '18', '19']);
});

it('keeps the wall-clock time across a DST change', async () => {
  const [saturday, sunday] = await createPlan({ now: '2027-03-27T05:00:00Z' });
  expect([saturday.instant, sunday.instant]).toEqual([
    new Date('2027-03-27T07:00:00Z'),
    new Date('2027-03-28T06:00:00Z'),
  ]);
});

it('schedules the next seven critical days if only those are enabled', async () => {
  const plan = await createPlan({ settings: { notifyCriticalOnly: true } });
  expect(plan.map(({ id }) => id.slice(-5))).toEqual([
    '01-12',
    '01-19',
    '01-24',
    '02-02',
    '02-04',
    '02-05',
    '02-16',
  ]);
});

it('asks to open the app only in the last notification', async () => {
  const plan = await createPlan();
  expect(plan.findIndex(({ body }) => body.includes('Open Daywave'))).toBe(6);
});

it('is empty without a profile', async () => {
  expect(await createPlan({ profiles: [] })).toEqual([]);
});

it.each(SPECIAL_NAMES)('shows the name %s as typed', async (name) => {
  const [, second] = await createPlan({ profiles: [createProfile(name, ALEX.birthDate)] });
  expect(second.title).toBe(name);
});
