import { Dialog } from 'heroui-native/dialog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonProps } from './Button';

const MAX_HEIGHT_RATIO = 0.85;

interface DialogRequest {
  title: string;
  message: string;
  actions: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  /** The label of the last button, which only closes the dialog. The default is "Cancel". */
  cancelLabel?: string;
}

const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

export function showDialog(request: DialogRequest): void {
  Keyboard.dismiss();
  useDialogStore.setState({ request });
}

export function closeDialog(): void {
  useDialogStore.setState({ request: null });
}

export function useIsDialogOpen(): boolean {
  return useDialogStore((state) => state.request !== null);
}

function runAction(onPress: () => void): void {
  // A second tap can arrive while the dialog animates out.
  if (!useDialogStore.getState().request) return;
  closeDialog();
  onPress();
}

/** Renders the dialog that `showDialog` requests. Mounted once, at the root. */
export function DialogHost(): ReactElement {
  const { t } = useTranslation();
  const { request } = useDialogStore();
  const { height } = useWindowDimensions();
  return (
    <Dialog isOpen={request !== null} onOpenChange={closeDialog}>
      <Dialog.Portal>
        {/* Otherwise the second tap of a double tap would dismiss the dialog unread. */}
        <Dialog.Overlay isCloseOnPress={false} />
        <Dialog.Content isSwipeable={false} className="border border-separator p-0">
          <ScrollView
            bounces={false}
            style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
            contentContainerClassName="gap-2 p-5"
          >
            <Dialog.Title className="text-xl font-bold tracking-tight">
              {request?.title}
            </Dialog.Title>
            <Dialog.Description className="mb-3 text-foreground">
              {request?.message}
            </Dialog.Description>
            {request?.actions.map((action) => (
              <Button key={action.label} {...action} onPress={() => runAction(action.onPress)} />
            ))}
            <Button
              variant="tertiary"
              label={request?.cancelLabel ?? t('common.cancel')}
              onPress={closeDialog}
            />
          </ScrollView>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
