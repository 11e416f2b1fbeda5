import { CompanyEditorScreen } from '../screens/company/CompanyEditorScreen';
import { ApplicantBoardScreen } from '../screens/employer/ApplicantBoardScreen';
import { ApplicantDetailScreen } from '../screens/employer/ApplicantDetailScreen';
import { ReceivedApplicationsScreen } from '../screens/employer/ReceivedApplicationsScreen';
import { JobFormScreen } from '../screens/jobForm/JobFormScreen';
import { renderCommonScreens } from './commonScreens';
import { EmployerTabs } from './EmployerTabs';
import { Stack, STACK_OPTIONS, useFormOptions } from './Stack';

export function EmployerStack(): React.JSX.Element {
  const formOptions = useFormOptions();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="EmployerTabs" component={EmployerTabs} />
      <Stack.Screen name="JobForm" component={JobFormScreen} options={formOptions} />
      <Stack.Screen name="ApplicantBoard" component={ApplicantBoardScreen} />
      <Stack.Screen name="ReceivedApplications" component={ReceivedApplicationsScreen} />
      <Stack.Screen name="ApplicantDetail" component={ApplicantDetailScreen} />
      <Stack.Screen name="CompanyEditor" component={CompanyEditorScreen} />
      {renderCommonScreens(formOptions)}
    </Stack.Navigator>
  );
}
