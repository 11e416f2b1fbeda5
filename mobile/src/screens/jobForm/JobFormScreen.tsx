import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingCompanyState } from '../../components/company/MissingCompanyState';
import { FormSkeleton } from '../../components/employer/FormSkeleton';
import { QueryFallback, Screen, StackHeader } from '../../components/ui';
import { useOwnCompany } from '../../data/company';
import { useFormSnapshot } from '../../data/formSnapshot';
import { useJob } from '../../data/jobs';
import { useOutboxItems } from '../../data/outbox';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { convertJobToInput, EMPTY_JOB_INPUT, type JobFormValues } from '../../lib/jobFormValues';
import type { RootScreenProps } from '../../navigation/routes';
import { JobForm, type JobFormProps } from './JobForm';

export function JobFormScreen({
  route: { params },
}: RootScreenProps<'JobForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const companyQuery = useOwnCompany();
  const company = companyQuery.data;
  const snapshot = useFormSnapshot<JobFormValues>(
    params.mode === 'new' ? 'job:new' : `job:${params.mode}:${params.jobId}`,
  );
  const title = t(params.mode === 'edit' ? 'jobForm.editTitle' : 'jobForm.newTitle');

  if (company === null) {
    return (
      <FallbackScreen title={title}>
        <MissingCompanyState />
      </FallbackScreen>
    );
  }
  if (!company || !snapshot) {
    return (
      <FallbackScreen title={title}>
        <QueryFallback query={companyQuery} skeleton={<FormSkeleton />} />
      </FallbackScreen>
    );
  }
  if (params.mode === 'new') {
    return <JobForm title={title} company={company} snapshot={snapshot} input={EMPTY_JOB_INPUT} />;
  }
  return <PrefilledJobForm title={title} company={company} snapshot={snapshot} {...params} />;
}

interface PrefilledJobFormProps extends Pick<JobFormProps, 'title' | 'company' | 'snapshot'> {
  mode: 'edit' | 'duplicate';
  jobId: string;
}

/** Starts from the job's unsent version if there is one, else from the server's, else the cache. */
function PrefilledJobForm({ mode, jobId, ...formProps }: PrefilledJobFormProps): React.JSX.Element {
  const jobQuery = useJob(jobId);
  useRefetchOnFocus(jobQuery);
  const job = jobQuery.data;
  const queuedJobs = useOutboxItems('job');
  // Read once, because the item leaves the outbox when it is sent.
  const [queuedJob] = useState(() => queuedJobs.find(({ payload }) => payload.jobId === jobId));

  const storedInput = job && jobQuery.isFetchedAfterMount ? convertJobToInput(job) : undefined;
  const input = queuedJob?.payload.input ?? storedInput;

  if (!input) {
    return (
      <FallbackScreen title={formProps.title}>
        <QueryFallback query={jobQuery} skeleton={<FormSkeleton />} />
      </FallbackScreen>
    );
  }
  if (mode === 'duplicate') {
    return <JobForm {...formProps} input={input} />;
  }
  const wasPublished = job !== undefined && job.state !== 'draft';
  return <JobForm {...formProps} input={input} jobId={jobId} wasPublished={wasPublished} />;
}

interface FallbackScreenProps {
  title: string;
  children: ReactNode;
}

function FallbackScreen({ title, children }: FallbackScreenProps): React.JSX.Element {
  return (
    <Screen>
      <StackHeader title={title} navigationIcon="close" />
      {children}
    </Screen>
  );
}
