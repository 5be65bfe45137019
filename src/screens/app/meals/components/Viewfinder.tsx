import { useNavigation } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { cn } from 'heroui-native/utils';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { CameraButton, ShutterButton } from './CameraButtons';

const CORNER_CLASS_NAMES = [
  'top-6 left-6 rounded-tl-2xl border-t-4 border-l-4',
  'top-6 right-6 rounded-tr-2xl border-t-4 border-r-4',
  'bottom-6 left-6 rounded-bl-2xl border-b-4 border-l-4',
  'right-6 bottom-6 rounded-br-2xl border-r-4 border-b-4',
];

interface ViewfinderProps {
  isBusy: boolean;
  /** `takePhoto` resolves to the URI of the photo. */
  onShutter: (takePhoto: () => Promise<string>) => void;
  onChoosePhoto: () => void;
  onMountError: () => void;
}

export function Viewfinder({
  isBusy,
  onShutter,
  onChoosePhoto,
  onMountError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  function releaseShutter(): void {
    const camera = cameraRef.current;
    if (camera) onShutter(async () => (await camera.takePictureAsync()).uri);
  }

  return (
    <View className="flex-1 gap-4 bg-black pt-safe-offset-3 pb-safe-offset-4">
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-4">
        <IconButton
          icon={X}
          color="white"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
          className="bg-white/20"
        />
        <Text className="flex-1 font-medium text-white">{t('meals.camera.hint')}</Text>
      </View>
      <View className="flex-1 overflow-hidden rounded-3xl">
        <CameraView
          ref={cameraRef}
          flash={isFlashOn ? 'on' : 'off'}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={cn('absolute size-10 border-white', className)} />
        ))}
      </View>
      <View className="flex-row items-center px-2 pt-2">
        <CameraButton icon={Images} label={t('meals.choosePhoto')} onPress={onChoosePhoto} />
        <ShutterButton isBusy={isBusy || !isReady} onPress={releaseShutter} />
        <CameraButton
          icon={isFlashOn ? Zap : ZapOff}
          color={isFlashOn ? 'brand-salt' : 'white'}
          label={t(isFlashOn ? 'meals.camera.flashOn' : 'meals.camera.flashOff')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
    </View>
  );
}
