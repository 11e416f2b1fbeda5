import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ApplicationStatus, CompanySummary, Media } from '../api/schema';
import type { ChatAddress, ChatHeading } from '../lib/chat';
import type { ReportTarget } from '../lib/safetyTargets';

export const MY_JOBS_SEGMENTS = ['applications', 'saved', 'alerts'] as const;

export type MyJobsSegment = (typeof MY_JOBS_SEGMENTS)[number];

export type SeekerTabParamList = {
  Feed: undefined;
  Search: undefined;
  MyJobs: { segment: MyJobsSegment } | undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type EmployerTabParamList = {
  EmployerJobs: undefined;
  /** Never focused: its button opens `JobForm` above the tabs. */
  Post: undefined;
  Inbox: undefined;
  OwnCompany: undefined;
};

export type JobFormParams = { mode: 'new' } | { mode: 'edit' | 'duplicate'; jobId: string };

export type RootStackParamList = {
  PhoneSignIn: undefined;
  SignInCode: { phone: string };
  RoleChoice: undefined;
  ProfileSetup: undefined;

  SeekerTabs: NavigatorScreenParams<SeekerTabParamList> | undefined;
  AlertResults: { alertId: string };
  Apply: { jobId: string };
  ApplicationDetail: { applicationId: string };
  /** With `applyJobId`, saving the CV continues to `Apply` for that job. */
  CvEditor: { applyJobId: string } | undefined;
  /** Without `index`, adds an entry. */
  ExperienceEditor: { index: number } | undefined;
  SkillsEditor: undefined;
  LanguagesEditor: undefined;
  JobPreferencesEditor: undefined;

  CompanySetup: undefined;
  EmployerTabs: NavigatorScreenParams<EmployerTabParamList> | undefined;
  CompanyEditor: undefined;
  JobForm: JobFormParams;
  /** `jobTitle` is shown until the job has loaded. */
  ApplicantBoard: { jobId: string; jobTitle?: string };
  ReceivedApplications: { status: ApplicationStatus };
  ApplicantDetail: { applicationId: string };

  JobDetail: { jobId: string };
  MediaViewer: { media: Media[]; initialIndex: number; isPrivate: boolean };
  /** `company` is shown until the whole profile has loaded. */
  CompanyProfile: { company: CompanySummary };
  /** `heading` is shown until the conversation is loaded, so a chat can be started offline. */
  Chat: ChatAddress & { heading?: ChatHeading };
  Report: ReportTarget;
  Settings: undefined;
  Blocked: undefined;
  DeleteAccount: undefined;
  NotificationSettings: undefined;
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` in every screen. */
    interface RootParamList extends RootStackParamList {}
  }
}
