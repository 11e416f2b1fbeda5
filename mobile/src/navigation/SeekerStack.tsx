import { CompanySetupScreen } from '../screens/company/CompanySetupScreen';
import { CvEditorScreen } from '../screens/profile/CvEditorScreen';
import { ExperienceEditorScreen } from '../screens/profile/ExperienceEditorScreen';
import { JobPreferencesEditorScreen } from '../screens/profile/JobPreferencesEditorScreen';
import { LanguagesEditorScreen } from '../screens/profile/LanguagesEditorScreen';
import { SkillsEditorScreen } from '../screens/profile/SkillsEditorScreen';
import { AlertResultsScreen } from '../screens/search/AlertResultsScreen';
import { ApplicationDetailScreen } from '../screens/seeker/ApplicationDetailScreen';
import { ApplyScreen } from '../screens/seeker/ApplyScreen';
import { renderCommonScreens } from './commonScreens';
import { SeekerTabs } from './SeekerTabs';
import { Stack, STACK_OPTIONS, useFormOptions } from './Stack';

export function SeekerStack(): React.JSX.Element {
  const formOptions = useFormOptions();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SeekerTabs" component={SeekerTabs} />
      <Stack.Screen name="AlertResults" component={AlertResultsScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} options={formOptions} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Group screenOptions={formOptions}>
        <Stack.Screen name="CvEditor" component={CvEditorScreen} />
        <Stack.Screen name="ExperienceEditor" component={ExperienceEditorScreen} />
        <Stack.Screen name="JobPreferencesEditor" component={JobPreferencesEditorScreen} />
        <Stack.Screen name="LanguagesEditor" component={LanguagesEditorScreen} />
        <Stack.Screen name="SkillsEditor" component={SkillsEditorScreen} />
      </Stack.Group>
      <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
      {renderCommonScreens(formOptions)}
    </Stack.Navigator>
  );
}
