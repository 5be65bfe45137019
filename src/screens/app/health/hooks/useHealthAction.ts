import type { LucideIcon } from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectionStatus } from '@/domain/health/access';
import type { ImportResult } from '@/domain/health/importResult';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useShowToast } from '@/hooks/useShowToast';
import { formatImportResult } from '@/i18n/formatImportResult';
import { getDependencies, reportError } from '@/platform/dependencies';
import { connectHealthData, importHealthData } from '@/services/health/healthImport.service';
import { useHealthStatusStore } from '@/stores/health.store';

async function openHealthSettings(): Promise<null> {
  await getDependencies().healthSource.openSettings();
  return null;
}

const ACTIONS = {
  connect: { icon: Link, run: connectHealthData },
  promptAgain: { icon: Link, run: connectHealthData },
  import: { icon: RefreshCw, run: importHealthData },
  retry: { icon: RefreshCw, run: importHealthData },
  openSettings: { icon: ExternalLink, run: openHealthSettings },
  openStore: { icon: ExternalLink, run: openHealthSettings },
} satisfies Record<string, { icon: LucideIcon; run: () => Promise<ImportResult | null> }>;

export type HealthActionName = keyof typeof ACTIONS;

/** What the user can do in each status, with the main action first. */
export const STATUS_ACTIONS: Record<ConnectionStatus, HealthActionName[]> = {
  disconnected: ['connect'],
  connected: ['import'],
  partlyGranted: ['openSettings', 'import'],
  denied: ['openSettings', 'promptAgain'],
  noData: ['openSettings'],
  failed: ['retry'],
  notInstalled: ['openStore'],
  updateRequired: ['openStore'],
  unsupported: [],
};

interface HealthAction {
  icon: LucideIcon;
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Returns the props of a control that runs the action and shows its outcome in a toast. */
export function useHealthAction(name: HealthActionName): HealthAction {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { platformName } = useHealthPlatform();
  const { icon, run } = ACTIONS[name];
  const isImporting = useHealthStatusStore(
    (state) => state.isImporting && run === importHealthData,
  );
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    try {
      const result = await run();
      if (result) showToast(formatImportResult(result, platformName));
    } catch (error) {
      reportError(error);
      showToast(t('health.openFailed', { platform: platformName }));
    }
    setIsRunning(false);
  }

  return {
    icon,
    label: isImporting
      ? t('health.importing')
      : t(`health.actions.${name}`, { platform: platformName }),
    isLoading: isRunning || isImporting,
    onPress: () => void runAction(),
  };
}
