import { useTranslation } from 'react-i18next';
import { getDependencies } from '@/platform/dependencies';

interface HealthPlatformText {
  /** "Apple Health" or "Health Connect". */
  platformName: string;
  /** Where the user finds Saltline's permissions in that app. */
  permissionHint: string;
}

export function useHealthPlatform(): HealthPlatformText {
  const { t } = useTranslation();
  const { platform } = getDependencies().healthSource;
  return {
    platformName: t(`health.platforms.${platform}`),
    permissionHint: t(`health.permissions.${platform}`),
  };
}
