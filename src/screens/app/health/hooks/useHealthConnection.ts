import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  getConnectionStatus,
  type AvailableAccess,
  type ConnectionStatus,
} from '@/domain/health/access';
import type { ColorToken } from '@/hooks/useColor';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useHealthImportStore, useHealthStatusStore } from '@/stores/health.store';

interface StatusIcon {
  icon: LucideIcon;
  color: ColorToken;
}

const STATUS_ICONS: Record<ConnectionStatus, StatusIcon> = {
  disconnected: { icon: Heart, color: 'pulse' },
  connected: { icon: CircleCheck, color: 'success' },
  partlyGranted: { icon: Lock, color: 'warning' },
  denied: { icon: Lock, color: 'warning' },
  noData: { icon: Lock, color: 'warning' },
  failed: { icon: TriangleAlert, color: 'warning' },
  notInstalled: { icon: Download, color: 'accent' },
  updateRequired: { icon: Download, color: 'accent' },
  unsupported: { icon: HeartOff, color: 'muted' },
};

interface HealthConnection extends StatusIcon {
  status: ConnectionStatus;
  isEnabled: boolean;
  title: string;
  message: string;
  /** Null unless the account is connected to an available platform. */
  permissions: AvailableAccess['permissions'] | null;
}

/** The connection status, with the icon and text that present it. */
export function useHealthConnection(): HealthConnection {
  const { t } = useTranslation();
  const { platformName, permissionHint } = useHealthPlatform();
  const { access, hasFailed } = useHealthStatusStore();
  const isEnabled = useHealthImportStore((state) => state.isEnabled);
  const status = getConnectionStatus({ access, isEnabled, hasFailed });
  return {
    ...STATUS_ICONS[status],
    status,
    isEnabled,
    title: t(`health.statuses.${status}.title`, { platform: platformName }),
    message: t(`health.statuses.${status}.message`, { platform: platformName, permissionHint }),
    permissions: isEnabled && access?.availability === 'available' ? access.permissions : null,
  };
}
