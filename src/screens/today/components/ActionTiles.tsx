import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import TextSearch from 'lucide-react-native/icons/text-search';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppearingView } from '@/components/AppearingView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/useTheme';

const TILES = [
  { routeName: 'Chart', icon: ChartLine, titleKey: 'chart.title' },
  { routeName: 'Analysis', icon: TextSearch, titleKey: 'analysis.title' },
  { routeName: 'Calendar', icon: CalendarDays, titleKey: 'calendar.title' },
  { routeName: 'Comparison', icon: Users, titleKey: 'comparison.title' },
] as const;

export function ActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();

  return (
    <AppearingView>
      <View className="flex-row flex-wrap gap-2 xs:gap-2.5">
        {TILES.map(({ routeName, icon: Icon, titleKey }) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            className={`grow items-center gap-2 rounded-3xl bg-surface py-3.5 shadow-surface ${isLargeText ? 'basis-2/5' : 'basis-0'}`}
          >
            <View className="size-10 items-center justify-center rounded-xl bg-accent-soft">
              <Icon size={20} color={colors.accent} />
            </View>
            <Text className="font-medium text-xs">{t(titleKey)}</Text>
          </Touchable>
        ))}
      </View>
    </AppearingView>
  );
}
