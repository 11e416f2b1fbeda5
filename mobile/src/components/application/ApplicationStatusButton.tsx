import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { HEIGHT, RADIUS, SPACING, type ToneName } from '../../theme';
import { Icon, Text, Touchable, type Action } from '../ui';

interface ApplicationStatusButtonProps extends Action {
  tone: ToneName;
}

/** Takes the place of the Apply button once there is an application. `label` is its status. */
export function ApplicationStatusButton({
  label,
  tone,
  onPress,
}: ApplicationStatusButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const backgroundColor = useColors().tones[tone].background;

  return (
    <Touchable
      aria-label={`${t('application.title')}: ${label}`}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <View style={styles.texts}>
        <Text variant="caption" color={tone} numberOfLines={1}>
          {t('application.title')}
        </Text>
        <Text variant="bodyStrong" color={tone}>
          {label}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1 },
});
