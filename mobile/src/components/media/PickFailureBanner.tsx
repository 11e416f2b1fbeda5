import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PickFailure } from '../../hooks/useMediaPicker';
import { Banner } from '../ui';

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
      <Banner
        tone="warning"
        icon="lock-closed"
        message={t(`media.failures.${failure}`)}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        onDismiss={onDismiss}
      />
    );
  }
  const isVideoLimit = failure === 'video_too_long' || failure === 'video_too_large';
  const message = t(isVideoLimit ? `errors.${failure}` : `media.failures.${failure}`);
  return <Banner tone="danger" icon="alert-circle" message={message} onDismiss={onDismiss} />;
}
