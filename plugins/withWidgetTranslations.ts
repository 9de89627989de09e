import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

/** The texts of the launcher's widget picker, by resource directory. */
const PICKER_STRINGS = {
  values: {
    widget_compact_label: 'Today',
    widget_compact_summary: 'Your three values for today',
    widget_wide_label: 'Today with curves',
    widget_wide_summary: 'Today’s values, the next two weeks and the moon',
  },
  'values-de': {
    widget_compact_label: 'Heute',
    widget_compact_summary: 'Deine drei Werte für heute',
    widget_wide_label: 'Heute mit Kurven',
    widget_wide_summary: 'Die Tageswerte, die nächsten zwei Wochen und der Mond',
  },
};

/** react-native-android-widget supports only one language for picker texts and preview images. */
const withWidgetTranslations: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = join(platformProjectRoot, 'app/src/main/res');
      for (const [directoryName, strings] of Object.entries(PICKER_STRINGS)) {
        await XML.writeXMLAsync({
          path: join(resourceDirectory, directoryName, 'widget_strings.xml'),
          xml: {
            resources: {
              string: Object.entries(strings).map(([name, text]) => ({ $: { name }, _: text })),
            },
          },
        });
      }
      for (const widgetName of ['compact', 'wide']) {
        cpSync(
          join(projectRoot, `assets/widgets/${widgetName}-de.png`),
          join(resourceDirectory, `drawable-de/${widgetName}_preview.png`),
        );
      }
      return modConfig;
    },
  ]);

export default withWidgetTranslations;
