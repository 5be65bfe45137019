import type { StaticScreenProps } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MealContext } from '@/domain/meals';
import { subscribeToForeground } from '@/platform/appState';
import { createDraft, createDraftFromPicker } from '@/services/meals/mealDraft.service';
import { CameraFallback } from './components/CameraFallback';
import { Viewfinder } from './components/Viewfinder';
import { useDraftCreation } from './hooks/useDraftCreation';

export function MealCameraScreen({ route }: StaticScreenProps<MealContext>): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const { isCreating, startDraft } = useDraftCreation();

  // The user may return from the phone's settings with the permission granted.
  useEffect(() => subscribeToForeground(() => void readPermission()), [readPermission]);

  function choosePhoto(): void {
    startDraft(() => createDraftFromPicker(route.params));
  }

  if (!permission) return <View className="flex-1 bg-black" />;
  if (!permission.granted) {
    const { canAskAgain } = permission;
    return (
      <CameraFallback
        title={t('meals.camera.denied')}
        message={t(canAskAgain ? 'meals.camera.deniedHint' : 'meals.camera.blockedHint')}
        actionLabel={t(canAskAgain ? 'meals.camera.allow' : 'common.openSettings')}
        onAction={() => void (canAskAgain ? requestPermission() : openSettings())}
        isBusy={isCreating}
        onChoosePhoto={choosePhoto}
      />
    );
  }
  if (hasMountFailed) {
    return (
      <CameraFallback
        title={t('meals.camera.unavailable')}
        message={t('meals.camera.unavailableHint')}
        actionLabel={t('common.tryAgain')}
        onAction={() => setHasMountFailed(false)}
        isBusy={isCreating}
        onChoosePhoto={choosePhoto}
      />
    );
  }
  return (
    <Viewfinder
      isBusy={isCreating}
      onShutter={(takePhoto) =>
        startDraft(async () => createDraft(route.params, await takePhoto()))
      }
      onChoosePhoto={choosePhoto}
      onMountError={() => setHasMountFailed(true)}
    />
  );
}
