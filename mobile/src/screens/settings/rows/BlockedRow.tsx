import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';

export function BlockedRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="ban"
      title={t('safety.blocked.title')}
      onPress={() => navigation.navigate('Blocked')}
    />
  );
}
