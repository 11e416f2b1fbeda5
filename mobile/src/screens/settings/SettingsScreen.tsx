import { useTranslation } from 'react-i18next';

import { ListGroup, Screen, ScreenScrollView, StackHeader } from '../../components/ui';
import { AboutRow } from './rows/AboutRow';
import { AppearanceRow } from './rows/AppearanceRow';
import { BlockedRow } from './rows/BlockedRow';
import { DataExportRow } from './rows/DataExportRow';
import { DeleteAccountRow } from './rows/DeleteAccountRow';
import { LanguageRow } from './rows/LanguageRow';
import { LocationRow } from './rows/LocationRow';
import { NotificationsRow } from './rows/NotificationsRow';
import { RoleSwitchRow } from './rows/RoleSwitchRow';
import { SignOutRow } from './rows/SignOutRow';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <ListGroup>
          <RoleSwitchRow />
        </ListGroup>
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
          <NotificationsRow />
          <LocationRow />
        </ListGroup>
        <ListGroup>
          <BlockedRow />
          <DataExportRow />
          <AboutRow />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
