import { Trans, useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown } from '../../lib/dateFormat';
import type { IconName } from '../../theme';
import { Banner, Text } from '../ui';

interface RetryCountdownBannerProps {
  icon: IconName;
  cause: string;
  remainingSeconds: number;
}

export function RetryCountdownBanner({
  icon,
  cause,
  remainingSeconds,
}: RetryCountdownBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  useAnnouncement(cause);

  return (
    <Banner
      tone="danger"
      icon={icon}
      message={
        <>
          {`${cause}\n`}
          <Trans
            i18nKey="auth.retryIn"
            values={{ duration: formatCountdown(remainingSeconds, t) }}
            components={{ bold: <Text variant="label" color="danger" /> }}
          />
        </>
      }
    />
  );
}
