import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';

interface BottomSheetModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders its content at the root, while presented. The library's mock always renders it inline. */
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

  return isPresented ? (
    <Portal>
      <View>{children}</View>
    </Portal>
  ) : null;
}
