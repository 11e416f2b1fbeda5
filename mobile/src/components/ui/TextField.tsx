import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useActiveColorScheme, useColors } from '../../hooks/useColors';
import { countCodePoints } from '../../lib/text';
import { HEIGHT, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY, type IconName } from '../../theme';
import { Field, type FieldHandle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IsInSheetContext } from './SheetModal';
import { SheetViewportHeightContext } from './SheetScrollView';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 112;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows the error border without a message, where one message covers several fields. */
  isInvalid?: boolean;
  /** Shows a code point counter. Longer text is kept, for the form's schema to refuse. */
  characterLimit?: number;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** An IconButton at the trailing edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  isInvalid = Boolean(error),
  characterLimit,
  icon,
  prefix,
  suffix,
  trailing,
  style,
  ref,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<FieldHandle>(null);
  const inputRef = useRef<TextInput | null | undefined>(null);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  // A tall sheet shrinks above the keyboard without scrolling, which can hide the focused input.
  const sheetViewportHeight = use(SheetViewportHeightContext);
  useEffect(() => {
    if (isFocused && sheetViewportHeight !== undefined) {
      fieldRef.current?.focus();
    }
  }, [isFocused, sheetViewportHeight]);

  // Gaining focus scrolls an input into view, so only a focused one needs an explicit scroll.
  useImperativeHandle(ref, () => ({
    focus: () => (isFocused ? fieldRef : inputRef).current?.focus(),
  }));

  return (
    <Field
      ref={fieldRef}
      label={label}
      isLabelHidden={isLabelHidden}
      labelAction={labelAction}
      hint={hint}
      error={error}
      counter={
        characterLimit
          ? { count: countCodePoints(inputProps.value), limit: characterLimit }
          : undefined
      }
      style={style}
    >
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {prefix ? (
          <View style={styles.prefix}>
            <Text variant="button">{prefix}</Text>
          </View>
        ) : null}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          ref={(input: TextInput | null | undefined) => {
            inputRef.current = input;
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.background },
  invalid: { borderColor: colors.tones.danger.foreground },
  prefix: { paddingRight: SPACING.sm, borderRightWidth: 1, borderRightColor: colors.border },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
}));
