import { LinearGradient } from 'expo-linear-gradient';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColor } from '@/hooks/useColor';

interface TakePhotoCardProps {
  /** A chosen photo is being prepared. */
  isLoading: boolean;
  onPress: () => void;
}

export function TakePhotoCard({ isLoading, onPress }: TakePhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const brandColor = useColor('brand');
  const darkColor = useColor('brand-dark');
  return (
    <PressableCard
      accessibilityLabel={t('meals.takePhoto')}
      onPress={onPress}
      className="items-center overflow-hidden bg-brand py-6"
    >
      <LinearGradient colors={[brandColor, darkColor]} style={StyleSheet.absoluteFill} />
      <View className="absolute -top-20 -right-16 size-56 rounded-full bg-white opacity-10" />
      <View className="absolute -bottom-24 -left-16 size-48 rounded-full bg-white opacity-5" />
      <View className="rounded-full bg-white/20 p-2">
        <View className="size-16 items-center justify-center rounded-full bg-white">
          {isLoading ? (
            <ActivityIndicator aria-hidden color={brandColor} />
          ) : (
            <Icon icon={Camera} color="brand" size={30} />
          )}
        </View>
      </View>
      <View className="gap-0.5 self-stretch">
        <Text variant="heading" className="text-center text-white">
          {t('meals.takePhoto')}
        </Text>
        <Text variant="secondary" className="text-center text-white">
          {t('meals.takePhotoHint')}
        </Text>
      </View>
    </PressableCard>
  );
}
