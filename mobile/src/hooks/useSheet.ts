import { useState } from 'react';

import type { SheetVisibilityProps } from '../components/ui';

interface SheetController {
  open: () => void;
  close: () => void;
  /** Spread onto the sheet component. */
  sheetProps: SheetVisibilityProps;
}

/** Holds the visibility of one sheet. */
export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, sheetProps: { isOpen, onClose: close } };
}
