import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/platform/dependencies';
import { playSuccessHaptic } from '@/platform/haptics';
import { useShowToast } from './useShowToast';

/** Runs a write to the phone's storage and returns whether it succeeded. */
export type RunSave = (write: () => void) => boolean;

/** Confirms a write with a haptic, and tells the user when it fails. */
export function useSave(): RunSave {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (write) => {
    try {
      write();
    } catch (error) {
      reportError(error);
      showToast(t('common.saveFailed'));
      return false;
    }
    playSuccessHaptic();
    return true;
  };
}

/** Like `useSave`, for a form that closes on save: a second tap writes nothing and returns false. */
export function useSaveOnce(): RunSave {
  const runSave = useSave();
  const hasSaved = useRef(false);
  return (write) => {
    if (hasSaved.current) return false;
    hasSaved.current = runSave(write);
    return hasSaved.current;
  };
}
