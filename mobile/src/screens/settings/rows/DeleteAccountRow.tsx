import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';

export function DeleteAccountRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="trash"
      tone="danger"
      title={t('privacy.deletion.title')}
      trailing={null}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
