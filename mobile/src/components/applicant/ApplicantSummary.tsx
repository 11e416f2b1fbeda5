import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application, CvSnapshot } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import {
  formatExperienceDuration,
  formatExperiencePosition,
  getApplicantName,
} from '../../lib/applicantFormat';
import { getCityName } from '../../lib/cities';
import { formatLanguage } from '../../lib/cvFormat';
import { formatRelativeTime } from '../../lib/dateFormat';
import { isNewApplication } from '../../lib/stageChanges';
import { capitalizeText } from '../../lib/text';
import { SPACING } from '../../theme';
import { SeekerAvatar } from '../media/Avatars';
import { Badge, BadgeGroup, DetailLine, DetailList, Icon, Text } from '../ui';

const AVATAR_SIZE = 48;
const MAX_LANGUAGE_BADGES = 3;

interface ApplicantSummaryProps {
  application: Application;
  trailing: ReactNode;
}

/** The name, latest experience and languages of an applicant, as rows of a card. */
export function ApplicantSummary({
  application,
  trailing,
}: ApplicantSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const cv = application.cv_snapshot;

  return (
    <>
      <View style={styles.identity}>
        <SeekerAvatar name={application.seeker_name} photoKey={cv?.photo_key} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {getApplicantName(application, t)}
            </Text>
            {isNewApplication(application) && <Badge tone="accent" label={t('applicants.new')} />}
          </View>
          <DetailList
            details={[
              cv && getCityName(cv.city_id, locale),
              capitalizeText(formatRelativeTime(application.created_at, t)),
            ]}
          />
        </View>
        {trailing}
      </View>
      {cv && <CvHighlights cv={cv} />}
    </>
  );
}

function CvHighlights({ cv }: { cv: CvSnapshot }): React.JSX.Element {
  const { t } = useTranslation();
  const [latestExperience] = cv.experiences;
  // Nearly every applicant speaks Albanian, so it does not help to compare them.
  const foreignLanguages = cv.languages.filter(({ code }) => code !== 'sq');

  return (
    <>
      <View style={styles.experience}>
        <Icon name="briefcase-outline" size={16} />
        <View style={styles.texts}>
          {latestExperience ? (
            <DetailLine
              color="text"
              name={formatExperiencePosition(latestExperience)}
              details={formatExperienceDuration(latestExperience, t)}
            />
          ) : (
            <Text variant="caption">{t('applicants.firstJob')}</Text>
          )}
        </View>
      </View>
      {foreignLanguages.length > 0 && (
        <BadgeGroup>
          {foreignLanguages.slice(0, MAX_LANGUAGE_BADGES).map((language) => (
            <Badge key={language.code} tone="info" label={formatLanguage(language, t)} />
          ))}
        </BadgeGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  experience: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
