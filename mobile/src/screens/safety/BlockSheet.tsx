import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, type SheetVisibilityProps } from '../../components/ui';
import { useBlockUser } from '../../data/blocks';
import type { BlockTarget } from '../../lib/safetyTargets';
import { showErrorToast, showToast } from '../../stores/toastStore';

interface BlockSheetProps extends SheetVisibilityProps {
  target: BlockTarget;
  onBlocked?: () => void;
}

/** Explains what a block does, and blocks `target` on confirmation. */
export function BlockSheet({
  target: { userId, name, isCompany },
  onBlocked,
  ...sheetProps
}: BlockSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const blockMutation = useBlockUser(userId);

  function handleSuccess(): void {
    sheetProps.onClose();
    showToast(t('safety.block.done', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('safety.block.question', { name })}
      message={t(isCompany ? 'safety.block.companyEffect' : 'safety.block.seekerEffect')}
      confirmLabel={t('safety.block.confirm')}
      isDestructive
      isSubmitting={blockMutation.isPending}
      onConfirm={() =>
        blockMutation.mutate(undefined, { onSuccess: handleSuccess, onError: showErrorToast })
      }
    />
  );
}
