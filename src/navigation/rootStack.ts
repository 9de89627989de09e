import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AnalysisScreen } from '@/screens/analysis/Analysis.screen';
import { CalendarScreen } from '@/screens/calendar/Calendar.screen';
import { ChartScreen } from '@/screens/chart/Chart.screen';
import { ComparisonScreen } from '@/screens/comparison/Comparison.screen';
import { LocationScreen } from '@/screens/location/Location.screen';
import { ProfileEditorScreen } from '@/screens/profiles/ProfileEditor.screen';
import { ProfilesScreen } from '@/screens/profiles/Profiles.screen';
import { AboutScreen } from '@/screens/settings/About.screen';
import { LicensesScreen } from '@/screens/settings/Licenses.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { SkyScreen } from '@/screens/sky/Sky.screen';
import { TodayScreen } from '@/screens/today/Today.screen';

export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Today: TodayScreen,
    // The swipe-back gesture would compete with panning the chart.
    Chart: { screen: ChartScreen, options: { gestureEnabled: false } },
    Analysis: AnalysisScreen,
    Calendar: CalendarScreen,
    Comparison: ComparisonScreen,
    Sky: SkyScreen,
    Profiles: ProfilesScreen,
    ProfileEditor: ProfileEditorScreen,
    Settings: SettingsScreen,
    Location: LocationScreen,
    About: AboutScreen,
    Licenses: LicensesScreen,
  },
});

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}
