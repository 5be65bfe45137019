import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { useNotificationTargetStore } from '@/stores/reminder.store';

/** Keeps the checklist's heading clear of the rounded header. */
const SCROLL_MARGIN = 32;

interface NotificationNavigation {
  scrollRef: RefObject<ScrollView | null>;
  onChecklistLayout: (event: LayoutChangeEvent) => void;
}

function clearTarget(): void {
  useNotificationTargetStore.setState({ target: null });
}

/** After a tap on a notification, shows today's dose checklist or the form for a new reading. */
export function useNotificationNavigation(
  selectDate: (date: LocalDate) => void,
): NotificationNavigation {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isChecklistRequested = useNotificationTargetStore(({ target }) => target === 'doses');
  const scrollRef = useRef<ScrollView>(null);
  const [checklistY, setChecklistY] = useState<number | null>(null);

  const openTargetScreen = useEffectEvent((): void => {
    const { target } = useNotificationTargetStore.getState();
    if (target === null) return;
    const today = toLocalDate(new Date());
    selectDate(today);
    if (target === 'doses') {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    } else {
      clearTarget();
      navigation.navigate('Reading', { date: today });
    }
  });

  // A subscription, because Today does not render while another tab is open.
  useEffect(() => {
    openTargetScreen();
    return useNotificationTargetStore.subscribe(() => openTargetScreen());
  }, []);

  useEffect(() => {
    if (!isChecklistRequested || !isFocused || checklistY === null) return;
    scrollRef.current?.scrollTo({ y: checklistY - SCROLL_MARGIN, animated: false });
    clearTarget();
  }, [isChecklistRequested, isFocused, checklistY]);

  /** A hidden screen reports an empty layout. Scrolling then waits for the next one. */
  function onChecklistLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setChecklistY(layout.height > 0 ? layout.y : null);
  }

  return { scrollRef, onChecklistLayout };
}
