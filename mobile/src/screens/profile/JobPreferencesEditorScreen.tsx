import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DesiredTypesField } from '../../components/cv/ProfileFields';
import { MinimumPayField } from '../../components/job/MinimumPayField';
import { MultiTradeField } from '../../components/ui';
import { useInitialProfile } from '../../data/profile';
import {
  applyProfileDetails,
  createProfileFormSchema,
  createProfileFormValues,
} from '../../lib/profileForm';
import { ProfileEditorLayout } from './ProfileEditorLayout';
import { useProfileEditor } from './useProfileEditor';

export function JobPreferencesEditorScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useInitialProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileFormSchema(t)),
    defaultValues: createProfileFormValues(profile, t),
  });
  const editor = useProfileEditor({ isDirty: formState.isDirty, onSaved: navigation.goBack });

  return (
    <ProfileEditorLayout
      title={t('profile.preferences.title')}
      editor={editor}
      onSubmit={handleSubmit((details) =>
        editor.saveProfile(applyProfileDetails(profile, details)),
      )}
    >
      <Controller
        control={control}
        name="desired_trades"
        render={({ field: { value, onChange } }) => (
          <MultiTradeField
            label={t('profile.preferences.trades')}
            values={value}
            onChange={onChange}
          />
        )}
      />
      <DesiredTypesField control={control} />
      <MinimumPayField
        control={control}
        name="min_pay_all"
        label={t('profile.preferences.minimumPay')}
        hint={t('profile.preferences.minimumPayHint')}
      />
    </ProfileEditorLayout>
  );
}
