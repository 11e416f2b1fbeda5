import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../../components/employer/FormSkeleton';
import { QueryFallback, Screen, StackHeader } from '../../components/ui';
import { useOwnCompany, useSaveCompany } from '../../data/company';
import { showToast } from '../../stores/toastStore';
import { CompanyForm } from './CompanyForm';

export function CompanyEditorScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companyQuery = useOwnCompany();
  const saveCompany = useSaveCompany();

  if (companyQuery.data === undefined) {
    return (
      <Screen>
        <StackHeader title={t('company.form.editTitle')} navigationIcon="close" />
        <QueryFallback query={companyQuery} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <CompanyForm
      company={companyQuery.data}
      onSave={saveCompany.mutateAsync}
      onSaved={() => {
        showToast(t('company.form.saved'));
        navigation.goBack();
      }}
    />
  );
}
