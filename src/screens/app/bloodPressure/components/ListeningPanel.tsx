import { Skeleton } from 'heroui-native/skeleton';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { cancelListening, finishListening } from '@/services/speech.service';

/** Has no live region: the microphone would pick up a screen reader's announcement. */
export function ListeningPanel({ transcript }: { transcript: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="items-center gap-2 rounded-[20px] bg-accent/10 p-4">
        <View className="size-18">
          <Skeleton variant="pulse" className="size-18 rounded-full bg-accent/25" />
          <View className="absolute inset-2.5 items-center justify-center rounded-full bg-accent">
            <Icon icon={Mic} color="accent-foreground" size={26} />
          </View>
        </View>
        <Text className="font-semibold">{t('bloodPressure.voice.listening')}</Text>
        <View className="min-h-14 max-w-full justify-center">
          {transcript === '' ? (
            <Text className="text-center text-muted">{t('bloodPressure.voice.example')}</Text>
          ) : (
            <Text variant="heading" className="text-center">
              {transcript}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tertiary"
          size="md"
          label={t('common.cancel')}
          onPress={cancelListening}
          className="min-w-[45%] grow"
        />
        <Button
          variant="secondary"
          size="md"
          label={t('common.done')}
          onPress={finishListening}
          className="min-w-[45%] grow"
        />
      </View>
      <Text variant="secondary" className="text-center">
        {t('bloodPressure.voice.privacy')}
      </Text>
    </View>
  );
}
