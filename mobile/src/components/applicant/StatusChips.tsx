import { useTranslation } from 'react-i18next';

import {
  applicationStatusValues,
  type ApplicationStatus,
  type StatusCounts,
} from '../../api/schema';
import { FilterChipRow } from '../ui';

interface StatusChipsProps {
  value: ApplicationStatus;
  counts?: StatusCounts;
  onChange: (status: ApplicationStatus) => void;
}

export function StatusChips({ value, counts, onChange }: StatusChipsProps): React.JSX.Element {
  const { t } = useTranslation();
  const options = applicationStatusValues.map((status) => {
    const name = t(`terms.applicationStatus.${status}`);
    return { value: status, label: counts ? `${name} ${counts[status]}` : name };
  });

  return (
    <FilterChipRow
      label={t('applicants.statusFilter')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
