import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { Timing } from '@/api/generated/types.gen';

export const TIMING_ICONS: Record<Timing, LucideIcon> = {
  waking: AlarmClock,
  morning: Sunrise,
  noon: Sun,
  evening: Sunset,
  bedtime: Moon,
  asNeeded: Clock,
};
