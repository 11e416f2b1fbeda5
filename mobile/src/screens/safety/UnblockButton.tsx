import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useUnblockUser } from '../../data/blocks';
import type { BlockTarget } from '../../lib/safetyTargets';
import { showErrorToast, showToast } from '../../stores/toastStore';

export function UnblockButton({ target }: { target: BlockTarget }): React.JSX.Element {
  const { t } = useTranslation();
  const unblockMutation = useUnblockUser(target.userId);

  // Success unmounts this button, and `mutate` would then skip its callbacks.
  async function unblockUser(): Promise<void> {
    try {
      await unblockMutation.mutateAsync();
      showToast(t('safety.unblock.done', { name: target.name }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      label={t('safety.unblock.action')}
      accessibilityLabel={t('safety.unblock.namedAction', { name: target.name })}
      variant="secondary"
      size="small"
      isSubmitting={unblockMutation.isPending}
      onPress={() => void unblockUser()}
    />
  );
}
