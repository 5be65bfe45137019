import { useNavigation, useScrollToTop } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useRefresh } from '@/hooks/useRefresh';

interface TabLayoutProps {
  title: string;
  /** For a screen that scrolls its own content. */
  scrollRef?: RefObject<ScrollView | null>;
  /** Keeps the visible cards still when one above them changes height. */
  anchorsContent?: boolean;
  children: ReactNode;
}

/** The frame of a tab: a rounded header above cards that scroll and can be pulled to refresh. */
export function TabLayout({
  title,
  scrollRef,
  anchorsContent,
  children,
}: TabLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRefreshing, refreshRecords } = useRefresh();
  const defaultScrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef ?? defaultScrollRef);

  return (
    <View className="flex-1 bg-background">
      <View className="z-10 -mb-6 flex-row items-center gap-3 rounded-b-3xl bg-surface pt-safe-offset-3 pr-4 pb-3 pl-5 shadow-bar">
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={User}
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollView
        ref={scrollRef ?? defaultScrollRef}
        // Sheets are React children of this view, which would otherwise take their first tap.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={anchorsContent ? { minIndexForVisible: 0 } : undefined}
        contentContainerClassName="grow gap-3 px-4 pt-10 pb-10"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshRecords}
            progressViewOffset={24}
          />
        }
      >
        {children}
      </ScrollView>
    </View>
  );
}
