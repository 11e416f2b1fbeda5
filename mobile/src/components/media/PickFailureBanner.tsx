import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PickFailure } from '../../hooks/useMediaPicker';
import { Banner, ErrorBanner } from '../ui';

interface PickFailureBannerProps {
  failure: PickFailure;
  onDismiss: () => void;
}

export function PickFailureBanner({
  failure,
  onDismiss,
}: PickFailureBannerProps): React.JSX.Element {
  const { t } = useTranslation();

  if (failure === 'camera_denied' || failure === 'library_denied') {
    return (
      <PermissionDeniedBanner message={t(`media.failures.${failure}`)} onDismiss={onDismiss} />
    );
  }
  const isVideoLimit = failure === 'video_too_long' || failure === 'video_too_large';
  const message = t(isVideoLimit ? `errors.${failure}` : `media.failures.${failure}`);
  return <ErrorBanner message={message} onDismiss={onDismiss} />;
}

interface PermissionDeniedBannerProps {
  message: string;
  onDismiss: () => void;
}

function PermissionDeniedBanner(props: PermissionDeniedBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  useAnnouncement(props.message);
  return (
    <Banner
      {...props}
      tone="warning"
      icon="lock-closed"
      action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
