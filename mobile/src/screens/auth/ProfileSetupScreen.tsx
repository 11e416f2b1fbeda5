import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DesiredTradesField,
  DesiredTypesField,
  FullNameField,
  HomeCityField,
} from '../../components/cv/ProfileFields';
import {
  Button,
  ConfirmationSheet,
  FormScreen,
  StackHeader,
  Text,
  TextLink,
} from '../../components/ui';
import { useSwitchRole } from '../../data/account';
import { useSaveProfile } from '../../data/profile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSheet } from '../../hooks/useSheet';
import {
  applyProfileDetails,
  createProfileFormSchema,
  createProfileFormValues,
} from '../../lib/profileForm';
import { showErrorToast } from '../../stores/toastStore';
import { PhotoField } from '../media/PhotoField';

export function ProfileSetupScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const switchRole = useSwitchRole();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileFormSchema(t)),
    defaultValues: createProfileFormValues(null, t),
  });
  const discardConfirmation = useDiscardConfirmation(formState.isDirty);
  const skipConfirmation = useSheet();
  const isSubmitting = saveProfile.isPending || switchRole.isPending;

  /** With a role, the root navigator replaces this stack with the seeker's tabs. */
  function finishSetup(): void {
    switchRole.mutate('seeker', { onError: showErrorToast });
  }

  const submitForm = handleSubmit((details) => {
    saveProfile.mutate(applyProfileDetails(null, details), {
      onSuccess: finishSetup,
      onError: showErrorToast,
    });
  });

  const skipLink = (
    <TextLink
      label={t('profile.setup.skip')}
      isDisabled={isSubmitting}
      onPress={formState.isDirty ? skipConfirmation.open : finishSetup}
    />
  );

  return (
    <FormScreen
      header={<StackHeader title={t('profile.setup.title')} action={skipLink} />}
      footer={
        <Button
          label={t('profile.setup.submit')}
          isSubmitting={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PhotoField control={control} name="photo_key" purpose="cvPhoto" />
      <FullNameField control={control} />
      <HomeCityField control={control} />
      <DesiredTradesField control={control} />
      <DesiredTypesField control={control} />
      <Text variant="caption" color="textMuted">
        {t('profile.setup.hint')}
      </Text>
      <ConfirmationSheet {...discardConfirmation.sheetProps} />
      <ConfirmationSheet
        {...discardConfirmation.sheetProps}
        {...skipConfirmation.sheetProps}
        isSubmitting={isSubmitting}
        onConfirm={finishSetup}
      />
    </FormScreen>
  );
}
