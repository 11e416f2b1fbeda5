import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenLegalPage } from '../../hooks/usePublicPages';
import { Banner } from '../ui';

export function SuspensionBanner(): React.JSX.Element {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  useAnnouncement(t('errors.account_suspended'));

  return (
    <Banner
      tone="danger"
      icon="ban"
      title={t('errors.account_suspended')}
      message={t('safety.appeal')}
      action={{ label: t('privacy.pages.terms'), onPress: () => openLegalPage('terms') }}
    />
  );
}
