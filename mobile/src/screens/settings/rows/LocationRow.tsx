import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../../components/ui';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';

/** Only the system settings can revoke the permission or lift a block. */
export function LocationRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { permission, requestPosition } = useDeviceLocation();

  return (
    <ListRow
      icon="location"
      title={t('location.title')}
      subtitle={t(`location.permission.${permission}`)}
      onPress={() =>
        void (permission === 'requestable' ? requestPosition() : Linking.openSettings())
      }
    />
  );
}
