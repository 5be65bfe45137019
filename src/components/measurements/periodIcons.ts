import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const PERIOD_ICONS = { morning: Sunrise, evening: Moon };
