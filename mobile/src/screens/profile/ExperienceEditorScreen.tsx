import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExperienceFields } from '../../components/cv/ExperienceFields';
import { ConfirmationSheet, TextLink } from '../../components/ui';
import { useInitialProfile } from '../../data/profile';
import { useSheet } from '../../hooks/useSheet';
import { createExperienceFormSchema, createExperienceFormValues } from '../../lib/experienceForm';
import type { RootScreenProps } from '../../navigation/routes';
import { ProfileEditorLayout } from './ProfileEditorLayout';
import { useProfileEditor } from './useProfileEditor';

export function ExperienceEditorScreen({
  route,
  navigation,
}: RootScreenProps<'ExperienceEditor'>): React.JSX.Element {
  const { t } = useTranslation();
  const profile = useInitialProfile();
  const editedExperience = route.params && profile.experiences[route.params.index];
  const otherExperiences = profile.experiences.filter((_, index) => index !== route.params?.index);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createExperienceFormSchema(t)),
    defaultValues: createExperienceFormValues(editedExperience),
  });
  const editor = useProfileEditor({ isDirty: formState.isDirty, onSaved: navigation.goBack });
  const deleteConfirmation = useSheet();

  // The server sorts the entries, so the position of the edited one does not matter.
  const submitForm = handleSubmit((experience) => {
    editor.saveProfile({ ...profile, experiences: [...otherExperiences, experience] });
  });

  function deleteExperience(): void {
    deleteConfirmation.close();
    editor.saveProfile({ ...profile, experiences: otherExperiences });
  }

  return (
    <ProfileEditorLayout
      title={editedExperience ? t('profile.experience.edit') : t('profile.experience.add')}
      editor={editor}
      onSubmit={submitForm}
    >
      <ExperienceFields control={control} />
      {editedExperience && (
        <TextLink
          label={t('profile.experience.delete')}
          icon="trash-outline"
          color="danger"
          isDisabled={editor.isSaving}
          onPress={deleteConfirmation.open}
          style={styles.deleteLink}
        />
      )}
      <ConfirmationSheet
        {...deleteConfirmation.sheetProps}
        title={t('profile.experience.deleteQuestion')}
        message={t('profile.experience.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteExperience}
      />
    </ProfileEditorLayout>
  );
}

const styles = StyleSheet.create({
  deleteLink: { alignSelf: 'center', marginVertical: 0 },
});
