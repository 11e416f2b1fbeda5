import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { AccessibilityLayer } from './AccessibilityLayer';
import { createSheetContainer } from './sheetContainer';
import { useSheetStackEntry } from './sheetStack';

const MAX_HEIGHT_RATIO = 0.92;

export const IsInSheetContext = createContext(false);

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

interface SheetModalProps extends SheetVisibilityProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Uses the maximum height instead of the content's, for content whose height varies. */
  isTall?: boolean;
  children: ReactNode;
}

/**
 * The surface, backdrop and dismissal of a sheet. Its children render in a portal at the root, so
 * they receive no context from the screen.
 */
export function SheetModal({
  isOpen,
  onClose,
  label,
  isTall = false,
  children,
}: SheetModalProps): React.JSX.Element {
  const sheetId = useSheetStackEntry(isOpen);
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  // On a fractional pixel, scrolled content would show at the edges of the header and footer.
  const maxHeight = Math.round((windowHeight - insets.top) * MAX_HEIGHT_RATIO);
  const snapPoints = useMemo(() => (isTall ? [maxHeight] : undefined), [isTall, maxHeight]);
  const [container] = useState(createSheetContainer);
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling dismiss() on a modal that is not presented blocks its next present().
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      container.setIsMounted(true);
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen, container]);

  useBackButtonDismissal({ isOpen, onClose });
  useScreenBlurDismissal({ isOpen, onClose });
  useAnnouncement(isOpen ? label : undefined);

  function handleDismiss(): void {
    container.setIsMounted(false);
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      snapPoints={snapPoints}
      maxDynamicContentSize={maxHeight}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={container.Component}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The default merges the content into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <AccessibilityLayer
        sheetId={sheetId}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </AccessibilityLayer>
    </BottomSheetModal>
  );
}

/** Android calls the newest listener first, so an open sheet takes the press from the navigator. */
function useBackButtonDismissal({ isOpen, onClose }: SheetVisibilityProps): void {
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);
}

/** A notification or a link can open another screen, and the sheet would stay above it. */
function useScreenBlurDismissal({ isOpen, onClose }: SheetVisibilityProps): void {
  // Undefined for a sheet outside the navigator.
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) {
      return navigation?.addListener('blur', () => closeSheet());
    }
  }, [isOpen, navigation]);
}

function SheetBackdrop(props: BottomSheetBackdropProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): React.JSX.Element {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): React.JSX.Element {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
}));
