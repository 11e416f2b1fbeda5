import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface BottomSheetModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders its content only while presented. The library's own mock always renders it. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      if (isPresented) {
        setIsPresented(false);
        onDismiss?.();
      }
    },
  }));

  return isPresented ? children : null;
}
