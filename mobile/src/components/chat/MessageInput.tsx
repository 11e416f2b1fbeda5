import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStylesHook, useColors } from '../../hooks/useColors';
import { MAX_MESSAGE_LENGTH } from '../../lib/chat';
import { createTextSchema } from '../../lib/textSchema';
import { HEIGHT, MAX_FONT_SCALE, OPACITY, RADIUS, SPACING, TYPOGRAPHY } from '../../theme';
import { FieldError, Icon, Touchable } from '../ui';

const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text, which is neither empty nor too long. */
  onSend: (body: string) => void;
}

export function MessageInput({ text, onChangeText, onSend }: MessageInputProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { data: body = '', error } = createTextSchema(MAX_MESSAGE_LENGTH, t).safeParse(text);

  return (
    <>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, error && styles.invalid]}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={body === ''}
          onPress={() => onSend(body)}
          style={[styles.sendButton, body === '' && styles.disabled]}
        >
          <Icon name="arrow-up" size={24} color="onAccent" />
        </Touchable>
      </View>
      {error?.issues[0] && <FieldError message={error.issues[0].message} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minHeight: HEIGHT.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    // A multiline input on iOS ignores `paddingVertical`.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: HEIGHT.touchTarget / 2,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: { borderColor: colors.tones.danger.foreground },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHT.touchTarget,
    height: HEIGHT.touchTarget,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: OPACITY.disabled },
}));
