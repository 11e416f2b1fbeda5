import { useTranslation } from 'react-i18next';

import type { CvSnapshot } from '../../api/schema';
import { formatLanguage } from '../../lib/cvFormat';
import { HEIGHT, RADIUS } from '../../theme';
import { Badge, BadgeGroup, Card, Divider, ICON_TILE_SIZE, Skeleton, SummarySkeleton } from '../ui';
import { CvIdentity } from './CvIdentity';
import { ExperienceRow } from './ExperienceRow';

/** A whole CV as an employer sees it. A `SeekerProfile` is a valid `cv` too. */
export function CvCard({ cv }: { cv: CvSnapshot }): React.JSX.Element {
  const { t } = useTranslation();
  const hasBadges = cv.languages.length > 0 || cv.skills.length > 0;

  return (
    <Card>
      <CvIdentity cv={cv} />
      {(hasBadges || cv.experiences.length > 0) && <Divider />}
      {cv.experiences.map((experience, index) => (
        <ExperienceRow key={index} experience={experience} />
      ))}
      {hasBadges && (
        <BadgeGroup>
          {cv.languages.map((language) => (
            <Badge key={language.code} tone="info" label={formatLanguage(language, t)} />
          ))}
          {cv.skills.map((skill) => (
            <Badge key={skill} label={skill} />
          ))}
        </BadgeGroup>
      )}
    </Card>
  );
}

export function CvCardSkeleton(): React.JSX.Element {
  return (
    <Card>
      <SummarySkeleton imageRadius={RADIUS.round} />
      <Divider />
      <SummarySkeleton imageSize={ICON_TILE_SIZE} />
      <SummarySkeleton imageSize={ICON_TILE_SIZE} />
      <BadgeGroup>
        <Skeleton width={104} height={HEIGHT.badge} />
        <Skeleton width={88} height={HEIGHT.badge} />
      </BadgeGroup>
    </Card>
  );
}
