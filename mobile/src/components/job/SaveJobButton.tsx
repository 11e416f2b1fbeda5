import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { JobCard } from '../../api/schema';
import { playToggleHaptic } from '../../haptics';
import { getJobTitle } from '../../lib/jobFormat';
import { IconButton } from '../ui';

interface SaveJobButtonProps {
  job: JobCard;
  onToggle: (job: JobCard) => void;
  variant: 'plain' | 'floating' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

export function SaveJobButton({
  job,
  onToggle,
  variant,
  style,
}: SaveJobButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const inactiveColor = variant === 'plain' || job.is_saved ? 'textMuted' : 'text';

  return (
    <IconButton
      icon={job.is_saved ? 'bookmark' : 'bookmark-outline'}
      label={t(job.is_saved ? 'job.unsave' : 'job.save', { title: getJobTitle(job, t) })}
      color={job.is_saved && job.state === 'open' ? 'accent' : inactiveColor}
      variant={variant}
      size={variant === 'secondary' ? 'regular' : 'small'}
      onPress={() => {
        playToggleHaptic();
        onToggle(job);
      }}
      style={style}
    />
  );
}
