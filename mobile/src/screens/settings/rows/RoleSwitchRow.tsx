import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Spinner } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useSwitchRole } from '../../../data/account';
import { showErrorToast } from '../../../stores/toastStore';

export function RoleSwitchRow(): React.JSX.Element {
  const { t } = useTranslation();
  const switchRole = useSwitchRole();
  const navigation = useNavigation();
  const { user, activeRole } = useSession();
  const otherRole = activeRole === 'seeker' ? 'employer' : 'seeker';

  function activateOtherRole(): void {
    if (user.roles.includes('employer')) {
      switchRole.mutate(otherRole, { onError: showErrorToast });
    } else {
      // Company setup adds and activates the employer role when it ends.
      navigation.navigate('CompanySetup');
    }
  }

  return (
    <ListRow
      icon="swap-horizontal"
      title={t(`settings.switchTo.${otherRole}.title`)}
      subtitle={t(`settings.switchTo.${otherRole}.description`)}
      trailing={switchRole.isPending ? <Spinner /> : undefined}
      onPress={switchRole.isPending ? undefined : activateOtherRole}
    />
  );
}
