import { useTranslation } from 'react-i18next';

import type { Benefit } from '../../api/schema';
import { ICON_BY_BENEFIT } from '../../lib/jobOptions';
import { Badge } from '../ui';

/** One badge for each benefit, to be placed in a BadgeGroup. */
export function BenefitBadges({ benefits }: { benefits: readonly Benefit[] }): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      {benefits.map((benefit) => (
        <Badge
          key={benefit}
          tone="info"
          icon={ICON_BY_BENEFIT[benefit]}
          label={t(`terms.benefit.${benefit}`)}
        />
      ))}
    </>
  );
}
