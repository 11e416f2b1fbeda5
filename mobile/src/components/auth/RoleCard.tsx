import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Role } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const IMAGES_BY_ROLE: Record<Role, number> = {
  seeker: require('../../../assets/trades/delivery-1.webp'),
  employer: require('../../../assets/trades/cafe-3.webp'),
};

interface RoleCardProps {
  role: Role;
  isSelected: boolean;
  onPress: () => void;
}

export function RoleCard({ role, isSelected, onPress }: RoleCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Image source={IMAGES_BY_ROLE[role]} accessibilityLabel="" style={styles.image} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="heading">{t(`auth.role.${role}.title`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`auth.role.${role}.description`)}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The margin takes the place of the thicker border, so a selection does not move the content.
  card: {
    flexGrow: 1,
    maxHeight: 264,
    overflow: 'hidden',
    margin: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: {
    maxHeight: 266,
    margin: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
  image: { flexGrow: 1, minHeight: 120 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
}));
