import { readFileSync } from 'node:fs';

import type { Preview } from './preview';

type Step = (preview: Preview) => Promise<unknown>;

const BACKUP = readFileSync('test/fixtures/backup-v1.json');
const FAMILY = { sample: 'family', city: 'Berlin' };
const LONG_NAMES = { sample: 'longNames', city: 'Rothenburg ob der Tauber' };
const LAUNCHER = { ...FAMILY, hash: '#launcher' };
const ALL_CURVES = {
  showSecondary: true,
  showComposite: true,
  showDailyValues: true,
  showLunarValues: true,
};
const SVALBARD = {
  sample: 'single',
  settings: { locationMode: 'manual', manualLat: 78.2, manualLon: 15.6 },
};

const pressControl =
  (getName: (text: Preview['text']) => string, role = 'button'): Step =>
  (preview) =>
    preview.press(getName(preview.text), role);

const openEditor = pressControl((text) => text.profiles.add);
const openChart = pressControl((text) => text.chart.title);
const openAnalysis = pressControl((text) => text.analysis.title);
const openCalendar = pressControl((text) => text.calendar.title);
const openComparison = pressControl((text) => text.comparison.title);
const openExtendedTab = pressControl((text) => text.comparison.tabs.extended, 'tab');
const openSky = pressControl((text) => text.sky.title);
const openSettings = pressControl((text) => text.settings.title);
const openAbout = pressControl((text) => text.about.title);
const openLocation = pressControl((text) => text.location.title);
const openSwitcher = pressControl((text) => text.profiles.switch);
const pressSave = pressControl((text) => text.actions.save);
const openProfileList: Step = (preview) => preview.openProfileList();
const editSam = pressControl((text) => text.profiles.edit.replace('{{name}}', 'Sam'));
const fillProfile =
  (name, birthDate): Step =>
  (preview) =>
    preview.fillProfile(name, birthDate);
const enterQuery =
  (query): Step =>
  ({ page }) =>
    page.getByRole('searchbox').fill(query);
const pickBackup =
  (content): Step =>
  (preview) =>
    preview.pickBackup(content);

const enterInvalidCoordinates: Step = async (preview) => {
  const { modes, axes } = preview.text.location;
  await preview.press(modes.manual, 'tab');
  await preview.fillField(axes.latitude, '91');
  await preview.fillField(axes.longitude, 'abc');
};

const addWidgetPerTheme: Step = async (preview) => {
  for (const themeName of Object.values(preview.text.widget.themes)) {
    await preview.press('Add Compact');
    await preview.press(themeName, 'radio');
    await pressSave(preview);
  }
};

/** Every screen, sheet, dialog and state: the preview parameters, then the steps that lead to it. */
export const SCENES: Record<string, [parameters: object, ...steps: Step[]]> = {
  'first-run': [{ sample: 'empty' }],
  'read-error': [{ ...FAMILY, fail: 'read' }],
  'render-error': [{ ...FAMILY, fail: 'render' }],
  today: [FAMILY],
  'today-all-slices': [{ ...LONG_NAMES, settings: ALL_CURVES, now: '2027-01-12T15:20:00Z' }],
  'today-no-location': [{ sample: 'newborn' }],
  'today-summer-twilight': [{ ...FAMILY, now: '2027-06-21T20:10:00Z' }],
  'today-polar-night': [{ ...SVALBARD, now: '2027-12-21T18:00:00Z' }],
  'pie-options': [FAMILY, pressControl((text) => text.today.options)],
  switcher: [FAMILY, openSwitcher],
  'switcher-search': [{ sample: 'thousand' }, openSwitcher, enterQuery('9')],
  profiles: [FAMILY, openProfileList],
  'profiles-long-names': [LONG_NAMES, openProfileList],
  'editor-empty': [{ sample: 'empty' }, openEditor],
  'editor-invalid': [{ sample: 'empty' }, openEditor, fillProfile('', '2061-08-27'), pressSave],
  'editor-write-error': [
    { sample: 'empty', fail: 'write' },
    openEditor,
    fillProfile('Kim', '2016-08-27'),
    pressSave,
  ],
  'editor-existing': [FAMILY, openProfileList, editSam],
  'editor-delete': [
    FAMILY,
    openProfileList,
    editSam,
    pressControl((text) => text.editor.deleteProfile),
  ],
  'editor-discard': [
    { sample: 'empty' },
    openEditor,
    fillProfile('Kim', '2016-08-27'),
    pressControl((text) => text.actions.back),
  ],
  chart: [FAMILY, openChart],
  'chart-labels': [
    { ...FAMILY, settings: { showDailyValues: true } },
    openChart,
    pressControl(() => '14', 'tab'),
  ],
  'chart-300-days': [FAMILY, openChart, pressControl(() => '300', 'tab')],
  'chart-all-curves': [{ ...FAMILY, settings: ALL_CURVES }, openChart],
  'chart-newborn': [
    { sample: 'newborn' },
    openChart,
    ...Array(6).fill(pressControl((text) => text.dates.previousDay)),
  ],
  'chart-options': [
    { ...FAMILY, settings: { showSecondary: true, hiddenRhythms: ['aesthetic'] } },
    openChart,
    pressControl((text) => text.chart.options),
  ],
  analysis: [FAMILY, openAnalysis],
  'analysis-rhythm': [FAMILY, openAnalysis, pressControl((text) => text.series.passion)],
  calendar: [FAMILY, openCalendar],
  'calendar-other-month': [FAMILY, openCalendar, pressControl((text) => text.calendar.nextMonth)],
  'calendar-newborn': [{ sample: 'newborn' }, openCalendar],
  'calendar-rhythms': [FAMILY, openCalendar, pressControl((text) => text.finder.rhythm)],
  'go-to-date': [FAMILY, openCalendar, pressControl((text) => text.dates.goToDate)],
  comparison: [FAMILY, openComparison],
  'comparison-extended': [FAMILY, openComparison, openExtendedTab],
  'comparison-long-names': [LONG_NAMES, openComparison, openExtendedTab],
  'comparison-one-profile': [{ sample: 'single' }, openComparison],
  sky: [FAMILY, openSky],
  'sky-other-zone': [
    { sample: 'single', city: 'Sydney' },
    openSky,
    pressControl((text) => text.dates.nextDay),
  ],
  'sky-polar-day': [{ ...SVALBARD, now: '2027-06-21T20:00:00Z' }, openSky],
  'sky-no-location': [
    { sample: 'single' },
    pressControl((text) => text.moon.phases.waxingCrescent),
  ],
  settings: [{ ...FAMILY, settings: { notifyEnabled: true } }, openSettings],
  'settings-permission-denied': [
    { ...FAMILY, fail: 'permission' },
    openSettings,
    pressControl((text) => text.notification.daily, 'switch'),
  ],
  'settings-write-error': [
    { ...FAMILY, fail: 'write' },
    openSettings,
    pressControl((text) => text.notification.daily, 'switch'),
  ],
  'settings-language': [FAMILY, openSettings, pressControl((text) => text.settings.language)],
  location: [FAMILY, openSettings, openLocation],
  'location-results': [FAMILY, openSettings, openLocation, enterQuery('spring')],
  'location-no-result': [FAMILY, openSettings, openLocation, enterQuery('Entenhausen')],
  'location-invalid': [FAMILY, openSettings, openLocation, enterInvalidCoordinates, pressSave],
  about: [FAMILY, openSettings, openAbout],
  licenses: [FAMILY, openSettings, openAbout, pressControl((text) => text.about.licenses)],
  restore: [{ sample: 'empty' }, pickBackup(BACKUP)],
  'restore-write-error': [
    { sample: 'empty', fail: 'write' },
    pickBackup(BACKUP),
    (preview) => preview.pressInDialog(preview.text.backup.confirm),
  ],
  'restore-rejected': [
    { sample: 'empty' },
    pickBackup(BACKUP.toString().replace('1943-03-09', '1843-03-09')),
  ],
  widgets: [LAUNCHER, addWidgetPerTheme],
  'widgets-minimum-size': [{ ...LAUNCHER, ...LONG_NAMES }, pressControl(() => 'Resize')],
  'widgets-no-profile': [{ ...LAUNCHER, sample: 'empty' }],
  'widgets-read-error': [{ ...LAUNCHER, fail: 'read' }],
  notifications: [
    { ...FAMILY, settings: { notifyEnabled: true } },
    (preview) => preview.openLauncher(),
  ],
  'widget-configuration': [
    LAUNCHER,
    pressControl(() => 'Add Wide'),
    pressControl((text) => text.widget.themes.midnight, 'radio'),
  ],
  'widget-configuration-error': [
    { ...LAUNCHER, sample: 'empty', fail: 'write' },
    pressControl(() => 'Add Compact'),
    pressSave,
  ],
};

export async function openScene(preview: Preview, sceneName: string, extraParameters = {}) {
  const [parameters, ...steps] = SCENES[sceneName];
  await preview.open({ ...parameters, ...extraParameters });
  for (const runStep of steps) await runStep(preview);
  await preview.waitForAnimations();
}
