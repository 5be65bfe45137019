import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text, type TextProps } from '@/components/Text';
import { isAwaitingEstimate, type MealDraft } from '@/domain/mealDrafts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColor } from '@/hooks/useColor';
import { useIsOnline } from '@/stores/network.store';

/** A status without an icon shows a spinner. */
const STATUS_STYLES = {
  waiting: { icon: CloudOff, color: 'muted' },
  uploading: { icon: null, color: 'accent' },
  estimating: { icon: null, color: 'accent' },
  estimated: { icon: CircleCheck, color: 'accent' },
  manual: { icon: PencilLine, color: 'accent' },
  failed: { icon: TriangleAlert, color: 'warning' },
} as const;

interface DraftStatusProps extends Pick<TextProps, 'variant'> {
  draft: MealDraft;
}

export function DraftStatus({ draft, variant }: DraftStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = isAwaitingEstimate(draft) && !isOnline ? 'waiting' : draft.status;
  const { icon, color: colorToken } = STATUS_STYLES[status];
  const color = useColor(colorToken);
  const label = t(`meals.draft.statuses.${status}`);
  useAnnouncement(label);
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      {icon ? (
        <Icon icon={icon} color={colorToken} size={18} />
      ) : (
        <ActivityIndicator aria-hidden color={color} />
      )}
      <Text variant={variant} className="shrink font-semibold" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
