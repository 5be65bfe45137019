import { useToast } from 'heroui-native/toast';
import { useEffect } from 'react';
import { closeDialog } from '@/components/Dialog';
import { useSessionStore } from '@/stores/session.store';

/** Dialogs and toasts outlive their screen, and their actions must not run in another account. */
export function useCloseOverlaysOnSessionChange(): void {
  const { toast } = useToast();
  useEffect(
    () =>
      useSessionStore.subscribe((state, previous) => {
        if (state.token === previous.token) return;
        closeDialog();
        toast.hide('all');
      }),
    [toast],
  );
}
