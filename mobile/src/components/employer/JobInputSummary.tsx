import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getOwnJobTitle } from '../../lib/employerJobFormat';
import { getCoverKey } from '../../lib/media';
import type { QueuedJobInput } from '../../outbox/types';
import { JobSummary } from '../job/JobSummary';

interface JobInputSummaryProps {
  jobId: string;
  input: QueuedJobInput;
  details: string;
  trailing?: ReactNode;
}

/** A JobSummary of what the employer typed, which the server may not have yet. */
export function JobInputSummary({
  jobId,
  input,
  details,
  trailing,
}: JobInputSummaryProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <JobSummary
      job={{
        id: jobId,
        title: getOwnJobTitle(input, t),
        trade_id: input.trade_id,
        state: 'draft',
        cover_key: getCoverKey(input.media_keys),
      }}
      details={details}
      trailing={trailing}
    />
  );
}
