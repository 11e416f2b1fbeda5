import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../api/schema';
import { toggleValue } from '../../components/ui';
import { showToast } from '../../stores/toastStore';

/** The most applications that one stage change accepts. */
const MAX_SELECTED_COUNT = 100;

interface ApplicantSelection {
  isActive: boolean;
  applications: Application[];
  /** False when every application is selected, or the limit is reached. */
  canSelectMore: boolean;
  start: () => void;
  stop: () => void;
  toggleApplication: (application: Application) => void;
  selectAll: () => void;
  deselectAll: () => void;
}

/** A selection among `listedApplications`. One that leaves the list leaves the selection too. */
export function useApplicantSelection(listedApplications: Application[]): ApplicantSelection {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  const applications = listedApplications.filter(({ id }) => selectedIds?.includes(id));

  // Going back ends the selection first.
  usePreventRemove(isActive, () => setSelectedIds(null));

  function selectApplications(selectedApplications: Application[]): void {
    if (selectedApplications.length > MAX_SELECTED_COUNT) {
      showToast(t('applicants.selectionLimit', { limit: MAX_SELECTED_COUNT }), 'info');
    }
    setSelectedIds(selectedApplications.slice(0, MAX_SELECTED_COUNT).map(({ id }) => id));
  }

  return {
    isActive,
    applications,
    canSelectMore: applications.length < Math.min(listedApplications.length, MAX_SELECTED_COUNT),
    start: () => setSelectedIds([]),
    stop: () => setSelectedIds(null),
    toggleApplication: (application) => selectApplications(toggleValue(applications, application)),
    selectAll: () => selectApplications(listedApplications),
    deselectAll: () => selectApplications([]),
  };
}
