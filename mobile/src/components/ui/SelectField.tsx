import { useTranslation } from 'react-i18next';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, RADIUS, SPACING } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The selection as text. Undefined or empty shows `placeholder`. */
  value: string | undefined;
  placeholder?: string;
  /** Opens the sheet that holds the choices. */
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = value || (placeholder ?? t('common.select'));

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.frame, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text
          variant="input"
          color={value ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.tones.danger.foreground },
  value: { flex: 1 },
}));
