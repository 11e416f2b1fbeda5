import { useTranslation } from 'react-i18next';

import type { SeekerProfile } from '../../api/schema';
import type { ConfirmationSheetProps } from '../../components/ui';
import { useSaveProfile } from '../../data/profile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { showToast } from '../../stores/toastStore';

export interface ProfileEditor {
  saveProfile: (profile: SeekerProfile) => void;
  isSaving: boolean;
  saveError: Error | null;
  discardSheetProps: ConfirmationSheetProps;
}

interface ProfileEditorOptions {
  isDirty: boolean;
  /** Leaves the screen. */
  onSaved: () => void;
}

/** The saving and discarding that every editor of the CV shares. */
export function useProfileEditor({ isDirty, onSaved }: ProfileEditorOptions): ProfileEditor {
  const { t } = useTranslation();
  const mutation = useSaveProfile();
  const { allowLeaving, sheetProps } = useDiscardConfirmation(isDirty);

  function finishEditing(): void {
    showToast(t('profile.saved'));
    allowLeaving();
    onSaved();
  }

  return {
    saveProfile: (profile) => mutation.mutate(profile, { onSuccess: finishEditing }),
    isSaving: mutation.isPending,
    saveError: mutation.error,
    discardSheetProps: sheetProps,
  };
}
