import { useNavigation } from '@react-navigation/native';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { languageCodeValues } from '../../api/schema';
import { LanguageLevelCard } from '../../components/cv/LanguageLevelCard';
import { Chip, ChipField } from '../../components/ui';
import { useInitialProfile } from '../../data/profile';
import { ProfileEditorLayout } from './ProfileEditorLayout';
import { useProfileEditor } from './useProfileEditor';

export function LanguagesEditorScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useInitialProfile();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { languages: profile.languages },
  });
  const { fields, append, remove, update } = useFieldArray({ control, name: 'languages' });
  const editor = useProfileEditor({ isDirty: formState.isDirty, onSaved: navigation.goBack });
  const unusedCodes = languageCodeValues.filter((code) =>
    fields.every((language) => language.code !== code),
  );

  return (
    <ProfileEditorLayout
      title={t('cv.languages')}
      editor={editor}
      onSubmit={handleSubmit(({ languages }) => editor.saveProfile({ ...profile, languages }))}
    >
      {fields.map((language, index) => (
        <LanguageLevelCard
          key={language.code}
          language={language}
          onLevelChange={(level) => update(index, { code: language.code, level })}
          onRemove={() => remove(index)}
        />
      ))}
      {unusedCodes.length > 0 && (
        <ChipField label={t('profile.languages.add')}>
          {unusedCodes.map((code) => (
            <Chip
              key={code}
              icon="add"
              label={t(`cv.languageName.${code}`)}
              onPress={() => append({ code, level: code === 'sq' ? 'fluent' : 'good' })}
            />
          ))}
        </ChipField>
      )}
    </ProfileEditorLayout>
  );
}
