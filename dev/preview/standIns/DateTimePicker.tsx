import type { DateTimePickerProps } from '@zanat/mobile/src/dependencies';
import { useActiveColorScheme, useColors } from '@zanat/mobile/src/hooks/useColors';
import { FONT_FAMILIES, RADIUS, SPACING } from '@zanat/mobile/src/theme';

/** The browser's date or time input, in place of the system picker. */
export function DateTimePicker({
  mode,
  label,
  value,
  minDate,
  onChange,
}: DateTimePickerProps): React.JSX.Element {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();

  return (
    <input
      type={mode}
      aria-label={label}
      required
      defaultValue={value}
      {...(mode === 'date' && { min: minDate, max: '9999-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: SPACING.card,
        border: `1px solid ${colors.accent}`,
        borderRadius: RADIUS.input,
        background: colors.background,
        color: colors.text,
        colorScheme,
        font: `16px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
