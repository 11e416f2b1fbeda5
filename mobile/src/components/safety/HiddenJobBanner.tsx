import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ReportReason } from '../../api/schema';
import { useOpenLegalPage } from '../../hooks/usePublicPages';
import { Banner } from '../ui';

interface HiddenJobBannerProps {
  reason: ReportReason | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Tells a job's owner why a moderator hid it. */
export function HiddenJobBanner({
  reason = 'other',
  style,
}: HiddenJobBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Banner
      tone="danger"
      icon="eye-off"
      title={t('employerJobs.hiddenTitle')}
      message={`${t(`employerJobs.hiddenReason.${reason}`)} ${t('safety.appeal')}`}
      action={{ label: t('privacy.pages.terms'), onPress: () => openLegalPage('terms') }}
      style={style}
    />
  );
}
