import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';
import { addAlpha } from '@/theme/color';
import type { SeriesKey } from '@/theme/series';

const SERIES_ICONS: Record<SeriesKey, LucideIcon> = {
  physical: Zap,
  emotional: Heart,
  intellectual: Brain,
  intuitive: Compass,
  aesthetic: Palette,
  awareness: Eye,
  spiritual: Sparkles,
  passion: Flame,
  wisdom: BookOpen,
  mastery: Target,
  perception: Radar,
  psychic: Orbit,
  success: Trophy,
  average: Gauge,
  moon: Moon,
};

export function SeriesIcon({ seriesKey, size }: { seriesKey: SeriesKey; size: number }) {
  const { seriesColors } = useTheme();
  const Icon = SERIES_ICONS[seriesKey];
  return <Icon size={size} color={seriesColors[seriesKey]} />;
}

/** The icon on a tinted disc. */
export function SeriesBadge({ seriesKey }: { seriesKey: SeriesKey }) {
  const { seriesColors } = useTheme();
  return (
    <View
      className="size-9 items-center justify-center rounded-full"
      style={{ backgroundColor: addAlpha(seriesColors[seriesKey], 0.15) }}
    >
      <SeriesIcon seriesKey={seriesKey} size={18} />
    </View>
  );
}
