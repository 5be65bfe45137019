import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { showDiscardDialog } from './discardDialog';
import { IconButton } from './IconButton';

export interface SheetControl {
  sheetRef: RefObject<BottomSheetRef | null>;
  /** Animates the sheet out; `onClosed` follows. */
  closeSheet: () => void;
}

export function useSheetControl(): SheetControl {
  const sheetRef = useRef<BottomSheetRef>(null);
  return { sheetRef, closeSheet: () => void sheetRef.current?.dismiss() };
}

interface SheetProps {
  control: SheetControl;
  title: string;
  /** The parent focuses the first field here, so that the keyboard rises with the sheet. */
  onOpening?: () => void;
  /** The parent unmounts the sheet here. */
  onClosed: () => void;
  hasUnsavedChanges?: boolean;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A native bottom sheet for a short form. It opens when it mounts. */
export function Sheet({
  control: { sheetRef, closeSheet },
  title,
  onOpening,
  onClosed,
  hasUnsavedChanges = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColor('surface');
  const scrollRef = useRef<ScrollView>(null);

  function requestClose(): void {
    if (hasUnsavedChanges) showDiscardDialog(closeSheet);
    else closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      initialDetentIndex={0}
      cornerRadius={28}
      scrollableRef={scrollRef}
      // Lets tall content shrink to the sheet and scroll.
      style={{ flex: 1 }}
      // Only an absolute footer rises with the keyboard.
      footerOptions={{ position: 'absolute' }}
      // The footer's slot includes the bottom inset, through which scrolling content would show.
      footerStyle={{ backgroundColor }}
      dismissible={!hasUnsavedChanges}
      onWillPresent={onOpening}
      onDismissAttempt={requestClose}
      onDidDismiss={onClosed}
    >
      <BottomSheet.Content className="flex-1 px-0">
        <BottomSheet.Header isSticky className="flex-row items-center gap-3 pb-2">
          <BottomSheet.Title className="flex-1 text-xl font-bold tracking-tight">
            {title}
          </BottomSheet.Title>
          <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
        </BottomSheet.Header>
        <BottomSheet.Body className="flex-1">
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 py-2"
          >
            {children}
          </ScrollView>
        </BottomSheet.Body>
        {footer ? (
          <BottomSheet.Footer isSticky className="gap-2 pt-3">
            {footer}
          </BottomSheet.Footer>
        ) : null}
      </BottomSheet.Content>
    </BottomSheet>
  );
}
