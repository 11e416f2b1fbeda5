import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { formSnapshots } from './tables';

/** The unsubmitted values of one user's form, kept in case the app is killed. */
export class FormSnapshotStorage<Values> {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
    private readonly formKey: string,
  ) {}

  /** The result is partial because an older version of the app may have written it. */
  async readValues(): Promise<Partial<Values> | null> {
    const row = await this.database.select().from(formSnapshots).where(this.matchForm()).get();
    return row ? (row.formValues as Partial<Values>) : null;
  }

  async writeValues(formValues: Values): Promise<void> {
    await this.database
      .insert(formSnapshots)
      .values({ userId: this.userId, formKey: this.formKey, formValues })
      .onConflictDoUpdate({
        target: [formSnapshots.userId, formSnapshots.formKey],
        set: { formValues },
      });
  }

  async deleteValues(): Promise<void> {
    await this.database.delete(formSnapshots).where(this.matchForm());
  }

  private matchForm(): SQL | undefined {
    return and(eq(formSnapshots.userId, this.userId), eq(formSnapshots.formKey, this.formKey));
  }
}
