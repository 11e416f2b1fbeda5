import { useTranslation } from 'react-i18next';

import { CompanySkeleton } from '../../components/company/CompanySkeleton';
import { isUnavailableError, QueryFallback, Screen, StackHeader } from '../../components/ui';
import { useCompany } from '../../data/company';
import type { RootScreenProps } from '../../navigation/routes';
import { CompanyProfile } from './CompanyProfile';

export function CompanyProfileScreen({
  route,
}: RootScreenProps<'CompanyProfile'>): React.JSX.Element {
  const { t } = useTranslation();
  const companyQuery = useCompany(route.params.company.id);

  if (companyQuery.isPending) {
    return <CompanySkeleton company={route.params.company} />;
  }
  if (!companyQuery.data || isUnavailableError(companyQuery.error)) {
    return (
      <Screen>
        <StackHeader title={t('company.title')} />
        <QueryFallback query={companyQuery} />
      </Screen>
    );
  }
  return (
    <CompanyProfile
      company={companyQuery.data}
      navigationIcon="back"
      onRefresh={() => void companyQuery.refetch()}
    />
  );
}
