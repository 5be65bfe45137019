import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { RecordType } from '@/domain/records';
import type { ColorToken } from '@/hooks/useColor';

export const RECORD_ICONS: Record<RecordType, { icon: LucideIcon; color: ColorToken }> = {
  profile: { icon: User, color: 'accent' },
  bpReading: { icon: HeartPulse, color: 'systolic' },
  meal: { icon: Utensils, color: 'salt' },
  weightEntry: { icon: Weight, color: 'weight' },
  stepDay: { icon: Footprints, color: 'steps' },
  medication: { icon: Pill, color: 'medication' },
  medicationSchedule: { icon: Pill, color: 'medication' },
  doseLog: { icon: Pill, color: 'medication' },
};
