import { useRef } from 'react';
import { useSheetControl, type SheetControl } from '@/components/Sheet';

interface SheetResult<Result> {
  sheetProps: { control: SheetControl; onClosed: () => void };
  closeWithResult: (result: Result) => void;
}

/**
 * Delivers a sheet's result once it has closed, so that the parent can leave its screen without
 * stranding the native sheet. The result is null when the sheet was dismissed.
 */
export function useSheetResult<Result>(
  onClosed: (result: Result | null) => void,
): SheetResult<Result> {
  const control = useSheetControl();
  const resultRef = useRef<Result>(null);

  function closeWithResult(result: Result): void {
    resultRef.current = result;
    control.closeSheet();
  }

  return { sheetProps: { control, onClosed: () => onClosed(resultRef.current) }, closeWithResult };
}
