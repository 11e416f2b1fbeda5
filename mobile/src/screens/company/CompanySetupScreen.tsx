import type { CompanyInput } from '../../api/schema';
import { useSwitchRole } from '../../data/account';
import { useSaveCompany } from '../../data/company';
import { CompanyForm } from './CompanyForm';

/** The last onboarding step of an employer. Storing the role replaces it with the tabs. */
export function CompanySetupScreen(): React.JSX.Element {
  const saveCompany = useSaveCompany();
  const switchRole = useSwitchRole();

  async function finishSetup(input: CompanyInput): Promise<void> {
    await saveCompany.mutateAsync(input);
    await switchRole.mutateAsync('employer');
  }

  return <CompanyForm company={null} onSave={finishSetup} />;
}
