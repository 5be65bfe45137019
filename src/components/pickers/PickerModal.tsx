import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';

interface PickerModalProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame for a picker that is an inline view and has no buttons of its own. */
export function PickerModal({
  title,
  onConfirm,
  onCancel,
  children,
}: PickerModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View className="flex-1 justify-end bg-backdrop">
        <View className="items-center gap-4 rounded-t-3xl bg-overlay pt-5 pb-safe-offset-4">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
          <View className="flex-row flex-wrap gap-3 self-stretch px-4">
            <Button
              variant="tertiary"
              label={t('common.cancel')}
              onPress={onCancel}
              className="grow"
            />
            <Button label={t('common.done')} onPress={onConfirm} className="grow" />
          </View>
        </View>
      </View>
    </Modal>
  );
}
