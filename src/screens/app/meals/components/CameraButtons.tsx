import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColor, type ColorToken } from '@/hooks/useColor';

interface CameraButtonProps {
  icon: LucideIcon;
  color?: ColorToken;
  label: string;
  onPress: () => void;
}

export function CameraButton({
  icon,
  color = 'white',
  label,
  onPress,
}: CameraButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View className="size-12 items-center justify-center rounded-full bg-white/20">
        <Icon icon={icon} color={color} />
      </View>
      <Text variant="caption" className="text-center text-[14px] font-medium text-white">
        {label}
      </Text>
    </Pressable>
  );
}

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const spinnerColor = useColor('brand');
  return (
    <Pressable
      role="button"
      aria-label={t('meals.camera.shutter')}
      disabled={isBusy}
      onPress={() => onPress()}
      className="rounded-full border-4 border-white p-1 active:opacity-60"
    >
      <View className="size-17 items-center justify-center rounded-full bg-white">
        {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      </View>
    </Pressable>
  );
}
