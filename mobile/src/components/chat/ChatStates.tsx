import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { Icon, Skeleton, Spinner, Text, TextLink } from '../ui';

export function OfflineBar(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('chat.noConnection'));
  return (
    <View accessible role="status" style={styles.offlineBar}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="label" color="warning">
        {t('chat.noConnection')}
      </Text>
    </View>
  );
}

export function ChatSkeleton(): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width="65%" height={56} radius={RADIUS.card} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="75%" height={76} radius={RADIUS.card} />
      </View>
      <Skeleton width="45%" height={56} radius={RADIUS.card} />
    </View>
  );
}

interface OlderMessagesStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function OlderMessagesStatus({
  hasFailed,
  onRetry,
}: OlderMessagesStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.olderMessages}>
      {hasFailed ? (
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {t('chat.olderFailed')}
          </Text>
          <TextLink label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  offlineBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.tones.warning.background,
  },
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md, paddingTop: SPACING.md },
  ownSkeleton: { alignItems: 'flex-end' },
  olderMessages: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
}));
