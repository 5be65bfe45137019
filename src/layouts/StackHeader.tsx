import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

const EXIT_ICONS = { back: ChevronLeft, close: X };

export interface StackHeaderProps {
  title: string;
  /** A form closes; other screens go back. */
  exit?: 'back' | 'close' | 'none';
  /** Replaces going back one screen. */
  onExit?: () => void;
  /** Shown at the end of the header. */
  headerAction?: ReactNode;
}

export function StackHeader({
  title,
  exit = 'back',
  onExit,
  headerAction,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="px-4 pt-safe-offset-3 pb-3">
      <View className="min-h-12 flex-row items-center gap-3">
        {exit !== 'none' && (
          <IconButton
            icon={EXIT_ICONS[exit]}
            label={t(`common.${exit}`)}
            onPress={onExit ?? (() => navigation.goBack())}
          />
        )}
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
        {headerAction}
      </View>
    </View>
  );
}
