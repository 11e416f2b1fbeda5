import { useEffect, useState } from 'react';

import { useSession, useUserServices } from '../context/SessionContext';
import { FormSnapshotStorage } from '../db/FormSnapshotStorage';

export interface FormSnapshot<Values> {
  /** What the form held when the app was last closed with it open, or null. */
  restoredValues: Partial<Values> | null;
  saveValues: (values: Values) => void;
  deleteValues: () => void;
}

/** Keeps a form's values across a restart. Returns undefined until the stored ones are read. */
export function useFormSnapshot<Values>(formKey: string): FormSnapshot<Values> | undefined {
  const { database } = useUserServices();
  const userId = useSession().user.id;
  const [snapshot, setSnapshot] = useState<FormSnapshot<Values>>();

  useEffect(() => {
    void loadSnapshot(new FormSnapshotStorage<Values>(database, userId, formKey)).then(setSnapshot);
  }, [database, userId, formKey]);

  return snapshot;
}

async function loadSnapshot<Values>(
  storage: FormSnapshotStorage<Values>,
): Promise<FormSnapshot<Values>> {
  return {
    restoredValues: await storage.readValues().catch(logFailure),
    saveValues: (values) => void storage.writeValues(values).catch(logFailure),
    deleteValues: () => void storage.deleteValues().catch(logFailure),
  };
}

/** The form works without its snapshot, so a storage failure does not interrupt the user. */
function logFailure(error: unknown): null {
  console.warn('Failed to access a form snapshot', error);
  return null;
}
