import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetVisibilityProps } from './SheetModal';
import { Text } from './Text';

export interface ConfirmationSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  /** The sheet stays open until the caller closes it, so that it can show `isSubmitting`. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isSubmitting,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isSubmitting={isSubmitting}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});
