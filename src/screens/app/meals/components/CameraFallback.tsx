import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackLayout } from '@/layouts/Stack.layout';

interface CameraFallbackProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  isBusy: boolean;
  onChoosePhoto: () => void;
}

/** Says why the camera cannot be used, and offers the remedy and the photo library. */
export function CameraFallback({
  title,
  message,
  actionLabel,
  onAction,
  isBusy,
  onChoosePhoto,
}: CameraFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout
      title={t('meals.camera.title')}
      footer={
        <>
          <Button label={actionLabel} onPress={onAction} />
          <Button
            variant="tertiary"
            icon={Images}
            label={t('meals.choosePhoto')}
            isLoading={isBusy}
            onPress={onChoosePhoto}
          />
        </>
      }
    >
      <EmptyState icon={CameraOff} title={title} message={message} className="grow" />
    </StackLayout>
  );
}
