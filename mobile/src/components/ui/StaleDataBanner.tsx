import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDayAfterVerb, formatTime } from '../../lib/dateFormat';
import { getErrorMessage } from '../../lib/errorMessage';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  query: {
    data: unknown;
    dataUpdatedAt: number;
    error: unknown;
    isRefetchError: boolean;
    refetch: () => Promise<unknown>;
  };
  style?: StyleProp<ViewStyle>;
}

/** Gives the time of cached content while the device is offline or after a failed refresh. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined || (isOnline && !query.isRefetchError)) {
    return null;
  }
  const time = `${formatDayAfterVerb(query.dataUpdatedAt, t)}, ${formatTime(query.dataUpdatedAt)}`;
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={t('common.offlineSince', { time })}
        style={style}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t('common.lastUpdated', { time })}
      message={getErrorMessage(query.error, t)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
