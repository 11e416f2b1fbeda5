import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipField, FormTextField, IconButton } from '../../components/ui';
import { useInitialProfile } from '../../data/profile';
import { createSkillsFormSchema, suggestSkills } from '../../lib/skills';
import { ProfileEditorLayout } from './ProfileEditorLayout';
import { useProfileEditor } from './useProfileEditor';

export function SkillsEditorScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useInitialProfile();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createSkillsFormSchema(t)),
    defaultValues: { skills: profile.skills, draft: '' },
  });
  const [skills, draft] = useWatch({ control, name: ['skills', 'draft'] });
  const editor = useProfileEditor({ isDirty: formState.isDirty, onSaved: navigation.goBack });
  const suggestions = suggestSkills({ skills, draft }, profile.desired_trades, t);

  function setSkills(nextSkills: string[]): void {
    setValue('skills', nextSkills, { shouldDirty: true });
  }

  function commitSkills(nextSkills: string[]): void {
    setSkills(nextSkills);
    setValue('draft', '', { shouldDirty: true, shouldValidate: true });
  }

  const addDraft = handleSubmit((output) => commitSkills(output.skills));

  return (
    <ProfileEditorLayout
      title={t('cv.skills')}
      editor={editor}
      onSubmit={handleSubmit((output) => editor.saveProfile({ ...profile, ...output }))}
    >
      <FormTextField
        control={control}
        name="draft"
        label={t('profile.skills.newSkill')}
        placeholder={t('profile.skills.newSkillPlaceholder')}
        autoComplete="off"
        enterKeyHint="enter"
        submitBehavior="submit"
        onSubmitEditing={() => addDraft()}
        trailing={
          <IconButton
            icon="add-circle"
            color="accent"
            label={t('common.add')}
            isDisabled={draft.trim() === ''}
            onPress={addDraft}
          />
        }
      />
      {skills.length > 0 && (
        <ChipField label={t('profile.skills.own')}>
          {skills.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              isSelected
              isRemovable
              onPress={() => setSkills(skills.filter((other) => other !== skill))}
            />
          ))}
        </ChipField>
      )}
      {suggestions.length > 0 && (
        <ChipField label={t('profile.skills.suggestions')}>
          {suggestions.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              icon="add"
              onPress={() => commitSkills([...skills, skill])}
            />
          ))}
        </ChipField>
      )}
    </ProfileEditorLayout>
  );
}
