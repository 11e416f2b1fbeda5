import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../lib/signInForm';
import { OPACITY, RADIUS, SPACING } from '../../theme';
import { Text } from '../ui';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** One invisible input above six cells. Separate inputs would break pasting and SMS autofill. */
export function CodeInput({
  value,
  onChange,
  isInvalid,
  isDisabled,
}: CodeInputProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? value.length : null;

  return (
    <View style={[styles.cells, isDisabled && styles.disabled]}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
        >
          <Text variant="title">{value[index]}</Text>
        </View>
      ))}
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(extractSignInCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!isDisabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  disabled: { opacity: OPACITY.disabled },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.background },
  invalid: { borderColor: colors.tones.danger.foreground },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
