import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CompanySkeleton } from '../../components/company/CompanySkeleton';
import { MissingCompanyState } from '../../components/company/MissingCompanyState';
import {
  Button,
  HeaderIconButton,
  IconButton,
  QueryFallback,
  Screen,
  TabHeader,
} from '../../components/ui';
import { useOwnCompany } from '../../data/company';
import { CompanyProfile } from './CompanyProfile';

export function OwnCompanyScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companyQuery = useOwnCompany();
  const company = companyQuery.data;
  const settingsAction = {
    label: t('settings.title'),
    onPress: () => navigation.navigate('Settings'),
  };
  const settingsButton = (
    <IconButton {...settingsAction} icon="settings-outline" variant="floating" />
  );

  if (companyQuery.isPending) {
    return <CompanySkeleton navigationIcon="none" actions={settingsButton} />;
  }
  if (!company) {
    return (
      <Screen>
        <TabHeader
          icon="storefront"
          title={t('company.title')}
          action={<HeaderIconButton {...settingsAction} icon="settings-outline" />}
        />
        {company === null ? <MissingCompanyState /> : <QueryFallback query={companyQuery} />}
      </Screen>
    );
  }
  return (
    <CompanyProfile
      company={company}
      navigationIcon="none"
      headerActions={settingsButton}
      profileAction={
        <Button
          label={t('company.editProfile')}
          icon="create-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('CompanyEditor')}
        />
      }
      emptyAction={{
        label: t('employerJobs.postJob'),
        onPress: () => navigation.navigate('JobForm', { mode: 'new' }),
      }}
      onRefresh={() => void companyQuery.refetch()}
    />
  );
}
