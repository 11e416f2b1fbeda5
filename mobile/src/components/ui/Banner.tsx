import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACING, type IconName, type ToneName } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface BannerProps {
  tone: ToneName;
  icon: IconName;
  title?: string;
  /** A string, or strings mixed with nested Text elements. */
  message: ReactNode;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const backgroundColor = useColors().tones[tone].background;

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : 'status'}>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'captionMedium'} color={tone}>
            {message}
          </Text>
        </View>
        {action && (
          <TextLink {...action} size="small" color={tone} isUnderlined style={styles.action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close-outline"
          color={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

interface ErrorBannerProps extends Omit<BannerProps, 'tone' | 'icon'> {
  message: string | undefined;
}

/** The failure of the user's last action. Screen readers announce it. */
export function ErrorBanner(props: ErrorBannerProps): React.JSX.Element {
  useAnnouncement(props.message);
  return <Banner {...props} tone="danger" icon="alert-circle" />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
  },
  content: { flex: 1, gap: SPACING.xs },
  action: { alignSelf: 'flex-start' },
  dismissButton: { margin: -SPACING.md, marginLeft: -SPACING.sm },
});
