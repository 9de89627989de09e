import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withEntitlementsPlist,
} from 'expo/config-plugins';
import { join } from 'node:path';

/** The development client needs these, and `blockedPermissions` would apply to it too. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          queries: [],
          'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return modConfig;
    },
  ]);

/** Mods run in reverse order, so app.json lists this plugin before expo-notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withOfflineRelease: ConfigPlugin = (config) =>
  withoutPushEntitlement(withReleaseManifest(config));

export default withOfflineRelease;
