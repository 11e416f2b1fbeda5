import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Details } from '../../lib/text';
import { HEIGHT, SPACING, type IconName } from '../../theme';
import type { Action } from './Button';
import { DetailList } from './DetailList';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  icon: IconName;
  title: string;
  /** A TextLink, Chip or HeaderIconButton at the trailing edge. */
  action?: ReactNode;
}

export function TabHeader({ icon, title, action }: TabHeaderProps): React.JSX.Element {
  return (
    <View style={styles.header}>
      <Icon name={icon} size={24} color="accent" />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.titles}>
        {title}
      </Text>
      {action}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** Shown under the title. */
  details?: Details;
  /** `close` is for a form, and `back` for any other screen. */
  navigationIcon?: 'back' | 'close';
  /** The default returns to the previous screen. */
  onNavigationPress?: () => void;
  /** Shown before the title, for example an Avatar. */
  leading?: ReactNode;
  /** A TextLink or HeaderIconButton at the trailing edge. */
  action?: ReactNode;
}

export function StackHeader({
  title,
  details,
  navigationIcon = 'back',
  onNavigationPress,
  leading,
  action,
}: StackHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={navigationIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${navigationIcon}`)}
        onPress={onNavigationPress ?? (() => navigation.goBack())}
        style={styles.iconButton}
      />
      {leading}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={details ? 1 : 2}>
            {title}
          </Text>
        ) : null}
        {details && <DetailList details={details} />}
      </View>
      {action}
    </View>
  );
}

/** An IconButton whose glyph, not its touch target, aligns with the padding around it. */
export function HeaderIconButton(props: Action & { icon: IconName }): React.JSX.Element {
  return <IconButton {...props} style={styles.iconButton} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
  iconButton: { marginHorizontal: -10 },
});
