import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SeekerProfile } from '../../api/schema';
import { BirthYearField, FullNameField, HomeCityField } from '../../components/cv/ProfileFields';
import { ProfileSkeleton } from '../../components/cv/ProfileSkeleton';
import { Banner, QueryFallback, Screen, StackHeader } from '../../components/ui';
import { useProfile } from '../../data/profile';
import {
  applyProfileDetails,
  createProfileFormSchema,
  createProfileFormValues,
} from '../../lib/profileForm';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoField } from '../media/PhotoField';
import { CvSections } from './CvSections';
import { ProfileEditorLayout } from './ProfileEditorLayout';
import { useProfileEditor } from './useProfileEditor';

export function CvEditorScreen({
  route,
  navigation,
}: RootScreenProps<'CvEditor'>): React.JSX.Element {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const jobId = route.params?.applyJobId;

  if (profileQuery.data === undefined) {
    return (
      <Screen>
        <StackHeader title={t('profile.details.title')} navigationIcon="close" />
        <QueryFallback query={profileQuery} skeleton={<ProfileSkeleton />} />
      </Screen>
    );
  }

  return (
    <CvForm
      profile={profileQuery.data}
      isApplying={jobId !== undefined}
      // popTo returns to Apply, or opens it in place of this screen if it is not in the stack.
      onSaved={jobId ? () => navigation.popTo('Apply', { jobId }) : navigation.goBack}
    />
  );
}

interface CvFormProps {
  profile: SeekerProfile | null;
  isApplying: boolean;
  onSaved: () => void;
}

function CvForm({ profile, isApplying, onSaved }: CvFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileFormSchema(t)),
    defaultValues: createProfileFormValues(profile, t),
  });
  const editor = useProfileEditor({ isDirty: formState.isDirty, onSaved });

  return (
    <ProfileEditorLayout
      title={t('profile.details.title')}
      editor={editor}
      submitLabel={isApplying ? t('profile.details.saveAndContinue') : undefined}
      onSubmit={handleSubmit((details) =>
        editor.saveProfile(applyProfileDetails(profile, details)),
      )}
    >
      {isApplying && !profile && (
        <Banner tone="info" icon="information-circle" message={t('profile.details.applyNotice')} />
      )}
      <PhotoField control={control} name="photo_key" purpose="cvPhoto" />
      <FullNameField control={control} />
      <HomeCityField control={control} />
      <BirthYearField control={control} />
      {profile && <CvSections profile={profile} />}
    </ProfileEditorLayout>
  );
}
