import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Application, JobCard } from '../../api/schema';
import { useSession } from '../../context/SessionContext';
import { Button, IconButton } from '../ui';

interface MessageEmployerButtonProps {
  job: JobCard;
  /** `labeled` shows a word beside the icon. */
  variant: 'plain' | 'secondary' | 'labeled';
}

export function MessageEmployerButton({
  job,
  variant,
}: MessageEmployerButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seekerId = useSession().user.id;
  const { name, logo_key: imageKey } = job.company;
  const heading = { name, imageKey, jobTitle: job.title, isCompany: true };
  const label = t('chat.messageRecipient', { name });

  function openChat(): void {
    navigation.navigate('Chat', { jobId: job.id, seekerId, heading }, { pop: true });
  }

  if (variant === 'labeled') {
    return (
      <Button
        icon="chatbubble-outline"
        label={t('chat.message')}
        accessibilityLabel={label}
        variant="secondary"
        onPress={openChat}
      />
    );
  }
  return (
    <IconButton
      icon="chatbubble-outline"
      label={label}
      variant={variant}
      size={variant === 'plain' ? 'small' : 'regular'}
      onPress={openChat}
    />
  );
}

interface MessageApplicantButtonProps {
  application: Application;
  variant: 'plain' | 'secondary';
}

export function MessageApplicantButton({
  application,
  variant,
}: MessageApplicantButtonProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, seeker_id: seekerId, seeker_name: name, cv_snapshot: cv } = application;
  const heading = { name, imageKey: cv?.photo_key, jobTitle: job.title, isCompany: false };

  if (name === undefined || application.status === 'withdrawn') {
    return null;
  }
  return (
    <IconButton
      icon="chatbubble-outline"
      label={t('chat.messageRecipient', { name })}
      variant={variant}
      onPress={() =>
        navigation.navigate('Chat', { jobId: job.id, seekerId, heading }, { pop: true })
      }
    />
  );
}
