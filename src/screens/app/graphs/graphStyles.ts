import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { GraphKind } from '@/domain/graphs';
import type { ColorToken } from '@/hooks/useColor';

export const GRAPH_STYLES: Record<GraphKind, { icon: LucideIcon; color: ColorToken }> = {
  pressure: { icon: HeartPulse, color: 'systolic' },
  saltAndPressure: { icon: ChartNoAxesCombined, color: 'systolic' },
  salt: { icon: Utensils, color: 'salt' },
  pulse: { icon: Activity, color: 'pulse' },
  potassium: { icon: Leaf, color: 'potassium' },
  weight: { icon: Weight, color: 'weight' },
  steps: { icon: Footprints, color: 'steps' },
};
