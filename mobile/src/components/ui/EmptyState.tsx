import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ImageRequireSource } from 'react-native';

import { getErrorMessage } from '../../lib/errorMessage';
import { SPACING } from '../../theme';
import { Button, type Action } from './Button';
import { Text } from './Text';

type IllustrationName =
  'noAlerts' | 'noApplications' | 'noMessages' | 'noResults' | 'noSavedJobs' | 'offline';

/** In a lower window the illustration shrinks, so that the action shows without scrolling. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

const ILLUSTRATIONS: Record<IllustrationName, ImageRequireSource> = {
  noAlerts: require('../../../assets/states/no-alerts.webp'),
  noApplications: require('../../../assets/states/no-applications.webp'),
  noMessages: require('../../../assets/states/no-messages.webp'),
  noResults: require('../../../assets/states/no-results.webp'),
  noSavedJobs: require('../../../assets/states/no-saved-jobs.webp'),
  offline: require('../../../assets/states/offline.webp'),
};

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** For an empty section under other content. It shrinks the illustration. */
  isSection?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isSection = false,
}: EmptyStateProps): React.JSX.Element {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT || isSection;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Image
        source={ILLUSTRATIONS[illustration]}
        accessibilityLabel=""
        contentFit="contain"
        style={[styles.illustration, isCompact && styles.compactIllustration]}
      />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size="small" style={styles.button} />}
      {secondaryAction && <Button {...secondaryAction} size="small" variant="plain" />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  /** Names what failed to load. */
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: '16%',
    paddingBottom: SPACING.xl,
  },
  illustration: { width: 220, height: 165, marginBottom: SPACING.xs },
  compactContainer: { paddingTop: SPACING.lg },
  compactIllustration: { width: 140, height: 105 },
  button: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
