import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, in the order in which they were opened. */
const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Keeps a sheet on the stack while `isOpen` is true. Returns the id for its AccessibilityLayer. */
export function useSheetStackEntry(isOpen: boolean): string {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      useSheetStackStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
    };
  }, [isOpen, sheetId]);

  return sheetId;
}

/** Returns undefined while no sheet is open. */
export function useTopSheetId(): string | undefined {
  return useSheetStackStore(({ sheetIds }) => sheetIds.at(-1));
}
