import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company, CompanyInput } from '../../api/schema';
import {
  Button,
  CityField,
  ConfirmationSheet,
  FormScreen,
  FormTextField,
  StackHeader,
  Text,
  TradeField,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createCompanyFormSchema, MAX_ABOUT_LENGTH } from '../../lib/companyForm';
import { showErrorToast } from '../../stores/toastStore';
import { PhotoField } from '../media/PhotoField';

interface CompanyFormProps {
  /** Null sets up a new company. */
  company: Company | null;
  /** A rejection is shown, and the form keeps its values. */
  onSave: (input: CompanyInput) => Promise<unknown>;
  onSaved?: () => void;
}

export function CompanyForm({ company, onSave, onSaved }: CompanyFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<CompanyInput>({
    resolver: zodResolver(createCompanyFormSchema(t)),
    defaultValues: company ?? { name: '', trade_id: undefined, city_id: undefined, about: '' },
  });
  const discardConfirmation = useDiscardConfirmation(formState.isDirty);

  async function saveCompany(input: CompanyInput): Promise<void> {
    try {
      await onSave(input);
      discardConfirmation.allowLeaving();
      onSaved?.();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(company ? 'company.form.editTitle' : 'company.form.setupTitle')}
          navigationIcon={company ? 'close' : 'back'}
        />
      }
      footer={
        <Button
          label={t(company ? 'common.save' : 'common.continue')}
          isSubmitting={formState.isSubmitting}
          onPress={() => void handleSubmit(saveCompany)()}
        />
      }
    >
      <Text color="textMuted">{t('company.form.introduction')}</Text>
      <PhotoField control={control} name="logo_key" purpose="logo" />
      <FormTextField
        control={control}
        name="name"
        label={t('company.form.name')}
        placeholder={t('company.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="trade_id"
        render={({ field, fieldState }) => (
          <TradeField
            {...field}
            label={t('company.form.trade')}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="city_id"
        render={({ field, fieldState }) => (
          <CityField {...field} label={t('company.form.city')} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="about"
        label={t('company.form.about')}
        placeholder={t('company.form.aboutPlaceholder')}
        characterLimit={MAX_ABOUT_LENGTH}
        multiline
      />
      <PhotoField control={control} name="cover_key" purpose="companyCover" />
      <ConfirmationSheet {...discardConfirmation.sheetProps} />
    </FormScreen>
  );
}
