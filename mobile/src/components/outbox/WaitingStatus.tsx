import { useTranslation } from 'react-i18next';

import { describeRateLimit, formatWaitingLabel, type WaitingItem } from '../../lib/outboxFormat';
import { Banner, IconText } from '../ui';

/** Why `item` is unsent: one line without a connection, or a banner that names the rate limit. */
export function WaitingStatus({ item }: { item: WaitingItem }): React.JSX.Element {
  const { t } = useTranslation();
  const label = formatWaitingLabel(item, t);
  const rateLimitMessage = describeRateLimit(item, t);

  if (rateLimitMessage === undefined) {
    return <IconText icon="time-outline" variant="label" color="warning" text={label} />;
  }
  return (
    <Banner tone="warning" icon="hourglass-outline" title={label} message={rateLimitMessage} />
  );
}
