import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Scrolls a field into view. FormScreen provides it. */
export const ScrollToFieldContext = createContext<((field: View) => void) | undefined>(undefined);

/** Accepts react-hook-form's `field.ref`, through which a failed submit reaches the first error. */
export interface FieldHandle {
  focus: () => void;
}

export interface FieldProps {
  label: string;
  /** Hides `label` visually, where a heading above a row of fields names them. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label row, for example a small TextLink. */
  labelAction?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<FieldHandle>;
}

interface FieldLayoutProps extends FieldProps {
  counter?: { count: number; limit: number };
  children: ReactNode;
}

/** The label, hint and error around any form control, such as a ChipGroup. */
export function Field({
  label,
  isLabelHidden = false,
  labelAction,
  hint,
  error,
  counter,
  style,
  ref,
  children,
}: FieldLayoutProps): React.JSX.Element {
  const containerRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);

  function scrollIntoView(): void {
    if (containerRef.current) {
      scrollToField?.(containerRef.current);
    }
  }

  useImperativeHandle(ref, () => ({ focus: scrollIntoView }));

  return (
    <View ref={containerRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.row}>
          <Text variant="label" style={styles.fill}>
            {label}
          </Text>
          {labelAction}
        </View>
      )}
      {/* A nested field scrolls to this one, so that their shared label stays visible. */}
      <ScrollToFieldContext value={scrollIntoView}>{children}</ScrollToFieldContext>
      {error || hint || counter ? (
        <View style={styles.row}>
          <View style={styles.fill}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            )}
          </View>
          {counter && (
            <Text variant="caption" color={counter.count > counter.limit ? 'danger' : 'textMuted'}>
              {`${counter.count} / ${counter.limit}`}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): React.JSX.Element {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  fill: { flex: 1 },
  error: { flexDirection: 'row', gap: SPACING.xs },
});
