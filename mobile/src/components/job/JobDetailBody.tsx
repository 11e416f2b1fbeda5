import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CompanySummary, Job, JobCard } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import {
  formatClosingNotice,
  formatJobAge,
  formatJobLocation,
  getJobTitle,
} from '../../lib/jobFormat';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { SPACING } from '../../theme';
import { CompanyLogo } from '../media/Avatars';
import { Badge, BadgeGroup, Card, Chevron, IconText, Section, Text } from '../ui';
import { BenefitBadges } from './BenefitBadges';
import { JobPay } from './JobPay';

/** A card, with the fields of the detail once they are known. */
export type PartialJob = JobCard & Partial<Job>;

interface JobDetailBodyProps {
  job: PartialJob;
  /** Undefined shows the company without a link. */
  onCompanyPress?: () => void;
  /** Further sections, after the requirements. */
  children?: ReactNode;
}

/** Everything under a job's cover. The caller provides the screen padding. */
export function JobDetailBody({
  job,
  onCompanyPress,
  children,
}: JobDetailBodyProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const location = [job.area, formatJobLocation(job, locale, t)].filter(Boolean).join(', ');
  const age = preventLineBreaks(formatJobAge(job, t) ?? '');

  return (
    <View style={styles.body}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {getJobTitle(job, t)}
        </Text>
        <IconText icon="location-outline" text={joinDetails([location, age])} />
      </View>
      <JobPay job={job} size="large" />
      <JobDetailBadges job={job} />
      <CompanyLink company={job.company} onPress={onCompanyPress} />
      <TextSection title={t('job.description')} text={job.description} />
      <TextSection title={t('job.requirements')} text={job.requirements} />
      {children}
    </View>
  );
}

function JobDetailBadges({ job }: { job: PartialJob }): React.JSX.Element {
  const { t } = useTranslation();
  const { openings = 1 } = job;
  const closingNotice = formatClosingNotice(job, t);

  return (
    <BadgeGroup>
      <Badge label={t(`terms.jobType.${job.type}`)} />
      {openings > 1 && <Badge label={t('job.openings', { count: openings })} />}
      {job.negotiable && job.pay_min !== undefined && <Badge label={t('job.payNegotiable')} />}
      <BenefitBadges benefits={job.benefits} />
      {closingNotice !== undefined && <Badge tone="warning" label={closingNotice} />}
    </BadgeGroup>
  );
}

interface CompanyLinkProps {
  company: CompanySummary;
  onPress: (() => void) | undefined;
}

function CompanyLink({ company, onPress }: CompanyLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.company}>
      <CompanyLogo company={company} />
      <View style={styles.companyTexts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {company.name}
        </Text>
        {company.replies_within_day && (
          <IconText icon="flash" color="success" text={t('job.usuallyRepliesInDay')} />
        )}
        {!company.replies_within_day && onPress && (
          <Text variant="caption" color="textMuted">
            {t('job.viewCompany')}
          </Text>
        )}
      </View>
      {onPress && <Chevron />}
    </Card>
  );
}

interface TextSectionProps {
  title: string;
  text: string | undefined;
}

function TextSection({ title, text }: TextSectionProps): React.JSX.Element | null {
  if (!text) {
    return null;
  }
  return (
    <Section title={title}>
      <Text selectable>{text}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  titles: { gap: SPACING.xs },
  company: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  companyTexts: { flex: 1 },
});
