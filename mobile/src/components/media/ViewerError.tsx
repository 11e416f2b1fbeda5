import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { Button, Icon, Text } from '../ui';
import { CenteredOverlay } from './Overlays';

interface ViewerErrorProps {
  title: string;
  onRetry: () => void;
}

/** Covers a page of the full-screen viewer that failed to load. */
export function ViewerError({ title, onRetry }: ViewerErrorProps): React.JSX.Element {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <CenteredOverlay backdrop="opaque">
      <Icon name="cloud-offline-outline" size={44} color="overlay" />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="heading" color="overlay" isCentered>
          {title}
        </Text>
        <Text color="overlay" isCentered>
          {t('errors.no_connection')}
        </Text>
      </View>
      <Button label={t('common.retry')} size="small" onPress={onRetry} />
    </CenteredOverlay>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, padding: SPACING.lg },
});
