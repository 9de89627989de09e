import { type AndroidManifest, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

import { WIDGET_NAMES } from '@/domain/widgetConfig';

import lockfile from '../../package-lock.json';

const projectDirectory = mkdtempSync(join(tmpdir(), 'daywave-prebuild-'));
const androidDirectory = join(projectDirectory, 'android/app/src');

function readAndroidFile(path: string): string {
  return readFileSync(join(androidDirectory, 'main', path), 'utf8');
}

/** Applies the add and remove rules of Gradle's merge to the app's and the npm packages' manifests. */
async function listPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const manifestPaths = [
    join(androidDirectory, 'main/AndroidManifest.xml'),
    join(androidDirectory, buildType, 'AndroidManifest.xml'),
    ...Object.keys(lockfile.packages)
      .filter(Boolean)
      .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync),
  ];
  const manifests = await Promise.all(
    manifestPaths.map((path) => XML.readXMLAsync({ path }) as Promise<Partial<AndroidManifest>>),
  );
  const entries = manifests
    .flatMap(({ manifest }) => manifest?.['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return [...new Set(entries.map((entry) => entry['android:name']))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

before(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  // Expo reads a relative template path as a GitHub address.
  const templatePath = resolve('node_modules/expo/template.tgz');
  execFileSync(
    'npm',
    ['run', 'expo', '--', 'prebuild', '--no-install', '--template', templatePath],
    { cwd: projectDirectory },
  );
});

after(() => rmSync(projectDirectory, { recursive: true }));

void test('a release declares only the notification permissions', async () => {
  // WorkManager, a Maven dependency of the widget library, adds WAKE_LOCK.
  assert.deepEqual(await listPermissions('release'), [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
});

void test('a debug build keeps INTERNET for the development client', async () => {
  assert.ok((await listPermissions('debug')).includes('android.permission.INTERNET'));
});

void test('Android cloud backup is off', () => {
  assert.match(readAndroidFile('AndroidManifest.xml'), /android:allowBackup="false"/);
});

void test('Android opens the links of widgets', () => {
  assert.match(readAndroidFile('AndroidManifest.xml'), /android:scheme="daywave"/);
});

void test('Android offers both per-app languages', () => {
  assert.match(readAndroidFile('res/xml/locales_config.xml'), /"en".*"de"/s);
});

for (const widgetName of WIDGET_NAMES) {
  const resourceName = widgetName.toLowerCase();

  void test(`the ${widgetName} widget has a receiver that is not exported`, () => {
    assert.ok(
      readAndroidFile('AndroidManifest.xml').includes(
        `".widget.${widgetName}" android:exported="false"`,
      ),
    );
  });

  void test(`the ${widgetName} widget is resizable, reconfigurable and updated every 30 minutes`, () => {
    const provider = readAndroidFile(`res/xml/widgetprovider_${resourceName}.xml`);
    assert.match(
      provider,
      /resizeMode="horizontal\|vertical".*widgetFeatures="reconfigurable".*updatePeriodMillis="1800000"/s,
    );
  });

  void test(`the ${widgetName} widget has picker texts and an image in both languages`, () => {
    for (const qualifier of ['', '-de']) {
      assert.match(
        readAndroidFile(`res/values${qualifier}/widget_strings.xml`),
        new RegExp(`${resourceName}_label.*${resourceName}_summary`, 's'),
      );
      assert.ok(
        existsSync(
          join(androidDirectory, `main/res/drawable${qualifier}/${resourceName}_preview.png`),
        ),
      );
    }
  });
}

void test('widget images have unguessable file names', () => {
  const source = readFileSync(
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    'utf8',
  );
  assert.match(source, /fileName = prefix \+ java\.util\.UUID\.randomUUID\(\)/);
});

void test('iOS has no push entitlement', () => {
  assert.doesNotMatch(
    readFileSync(join(projectDirectory, 'ios/Daywave/Daywave.entitlements'), 'utf8'),
    /aps-environment/,
  );
});
