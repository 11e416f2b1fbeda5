import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Application, JobCard } from '../../api/schema';
import { useSession } from '../../context/SessionContext';
import type { ChatAddress, ChatHeading } from '../../lib/chat';
import { Button, HeaderIconButton, IconButton } from '../ui';

interface MessageButtonAppearance {
  /** `labeled` shows a word beside the icon. */
  variant: 'header' | 'icon' | 'labeled';
  size?: 'regular' | 'small';
}

interface MessageEmployerButtonProps extends MessageButtonAppearance {
  job: JobCard;
}

export function MessageEmployerButton({
  job,
  ...appearance
}: MessageEmployerButtonProps): React.JSX.Element {
  const seekerId = useSession().user.id;
  const { name, logo_key: imageKey } = job.company;
  const heading = { name, imageKey, jobTitle: job.title, isCompany: true };

  return <MessageButton jobId={job.id} seekerId={seekerId} heading={heading} {...appearance} />;
}

interface MessageApplicantButtonProps extends MessageButtonAppearance {
  application: Application;
}

export function MessageApplicantButton({
  application,
  ...appearance
}: MessageApplicantButtonProps): React.JSX.Element | null {
  const { job, seeker_id: seekerId, seeker_name: name, cv_snapshot: cv } = application;
  const heading = { name, imageKey: cv?.photo_key, jobTitle: job.title, isCompany: false };

  if (name === undefined || application.status === 'withdrawn') {
    return null;
  }
  return <MessageButton jobId={job.id} seekerId={seekerId} heading={heading} {...appearance} />;
}

interface MessageButtonProps extends ChatAddress, MessageButtonAppearance {
  heading: ChatHeading;
}

function MessageButton({
  variant,
  size = 'small',
  ...chatParams
}: MessageButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    icon: 'chatbubble-outline',
    label: t('chat.messageRecipient', { name: chatParams.heading.name }),
    onPress: () => navigation.navigate('Chat', chatParams, { pop: true }),
  } as const;

  switch (variant) {
    case 'header':
      return <HeaderIconButton {...buttonProps} />;
    case 'labeled':
      return (
        <Button
          {...buttonProps}
          label={t('chat.message')}
          accessibilityLabel={buttonProps.label}
          variant="secondary"
          size={size}
        />
      );
    case 'icon':
      return <IconButton {...buttonProps} variant="secondary" size={size} />;
  }
}
