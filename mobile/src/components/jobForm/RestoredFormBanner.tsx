import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

interface RestoredFormBannerProps {
  onStartOver: () => void;
}

/** Explains why the form is already filled in. */
export function RestoredFormBanner({
  onStartOver,
}: RestoredFormBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);

  function startOver(): void {
    setIsDismissed(true);
    onStartOver();
  }

  if (isDismissed) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="time"
      message={t('jobForm.restored')}
      action={{ label: t('jobForm.startOver'), onPress: startOver }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
