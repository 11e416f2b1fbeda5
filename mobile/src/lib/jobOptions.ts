import type { TFunction } from 'i18next';

import { benefitValues, jobTypeValues, type Benefit, type JobType } from '../api/schema';
import type { Option } from '../components/ui';
import type { IconName } from '../theme';

export const ICON_BY_BENEFIT: Record<Benefit, IconName> = {
  accommodation: 'bed',
  meals: 'restaurant',
  transport: 'bus',
  insurance: 'shield-checkmark',
};

export function listJobTypeOptions(t: TFunction): Option<JobType>[] {
  return jobTypeValues.map((value) => ({ value, label: t(`terms.jobType.${value}`) }));
}

export function listBenefitOptions(t: TFunction): Option<Benefit>[] {
  return benefitValues.map((value) => ({
    value,
    label: t(`terms.benefit.${value}`),
    icon: ICON_BY_BENEFIT[value],
  }));
}
