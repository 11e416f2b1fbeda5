import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  FormScreen,
  StackHeader,
} from '../../components/ui';
import { getErrorMessage } from '../../lib/errorMessage';
import type { ProfileEditor } from './useProfileEditor';

interface ProfileEditorLayoutProps {
  title: string;
  editor: ProfileEditor;
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function ProfileEditorLayout({
  title,
  editor,
  submitLabel,
  onSubmit,
  children,
}: ProfileEditorLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isSaving, saveError, discardSheetProps } = editor;

  return (
    <FormScreen
      header={<StackHeader title={title} navigationIcon="close" />}
      footer={
        <>
          {saveError && (
            <ErrorBanner title={t('common.notSaved')} message={getErrorMessage(saveError, t)} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            isSubmitting={isSaving}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <ConfirmationSheet {...discardSheetProps} />
    </FormScreen>
  );
}
