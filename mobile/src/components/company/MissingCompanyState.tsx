import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView } from '../ui';

/** Fills an employer screen while the account has no company, as after a first role switch. */
export function MissingCompanyState(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="noApplications"
        title={t('company.missing.title')}
        message={t('company.missing.message')}
        action={{
          label: t('company.missing.action'),
          onPress: () => navigation.navigate('CompanyEditor'),
        }}
      />
    </ScreenScrollView>
  );
}
