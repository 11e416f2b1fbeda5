import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormSnapshot } from '../../data/formSnapshot';
import { createJobFormSchema } from '../../lib/jobFormSchema';
import type { JobFormValues } from '../../lib/jobFormValues';

/** A form that starts from `snapshot`, if it holds values, and stores every edit in it. */
export function useJobForm(
  defaultValues: JobFormValues,
  snapshot: FormSnapshot<JobFormValues>,
): UseFormReturn<JobFormValues> {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(createJobFormSchema(t)), defaultValues });
  const { reset, subscribe } = form;

  useEffect(() => {
    if (snapshot.restoredValues) {
      // Keeping the defaults makes the restored values count as unsaved changes.
      reset((values) => ({ ...values, ...snapshot.restoredValues }), { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        isDirty ? snapshot.saveValues(values) : snapshot.deleteValues(),
    });
  }, [reset, subscribe, snapshot]);

  return form;
}
