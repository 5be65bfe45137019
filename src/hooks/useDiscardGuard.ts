import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { showDiscardDialog } from '@/components/discardDialog';

/**
 * Asks before the screen closes with unsaved changes, by any button or gesture. Returns a function
 * that disables the guard; call it before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabled.current) leaveScreen();
    else showDiscardDialog(leaveScreen);
  });

  return () => {
    isDisabled.current = true;
  };
}
