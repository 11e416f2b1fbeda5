import { useTranslation } from 'react-i18next';

import {
  applicationStatusValues,
  type ApplicationStatus,
  type StatusCounts,
} from '../../api/schema';
import { ChipRow, SingleSelectChips } from '../ui';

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
    <ChipRow role="radiogroup" label={t('applicants.statusFilter')}>
      <SingleSelectChips options={options} value={value} onChange={onChange} />
    </ChipRow>
  );
}
