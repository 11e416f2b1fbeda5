import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';

export function AboutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="information-circle"
      title={t('settings.about.title')}
      subtitle={t('settings.about.summary')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
