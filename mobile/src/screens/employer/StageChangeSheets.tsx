import { ConfirmationSheet, type ConfirmationSheetProps } from '../../components/ui';
import { InterviewSheet, type InterviewSheetProps } from '../interview/InterviewSheet';

export interface StageChangeSheetsProps {
  /** Undefined until a change first needs confirming. */
  confirmationProps: ConfirmationSheetProps | undefined;
  /** Undefined until one applicant first moves to interview. */
  interviewSheetProps: InterviewSheetProps | undefined;
}

export function StageChangeSheets({
  confirmationProps,
  interviewSheetProps,
}: StageChangeSheetsProps): React.JSX.Element {
  return (
    <>
      {confirmationProps && <ConfirmationSheet {...confirmationProps} />}
      {interviewSheetProps && <InterviewSheet {...interviewSheetProps} />}
    </>
  );
}
