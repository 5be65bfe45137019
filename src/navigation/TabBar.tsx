import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { PressableFeedback } from 'heroui-native/pressable-feedback';
import { cn } from 'heroui-native/utils';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const TAB_ICONS = { Today: House, Medications: Pill, Graphs: ChartLine, Report: FileText };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function openTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="-mt-6 flex-row rounded-t-3xl bg-surface px-2 pb-safe shadow-bar"
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        return (
          <PressableFeedback
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            className="min-w-16 grow items-center gap-1 pt-3 pb-2"
          >
            <Icon icon={TAB_ICONS[name]} color={isSelected ? 'accent' : 'muted'} size={26} />
            <Text
              variant="caption"
              className={cn('text-[13px]', isSelected && 'font-semibold text-accent')}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </PressableFeedback>
        );
      })}
    </View>
  );
}
