import { View } from 'react-native';

import { OptionRow } from './OptionRow';
import type { Option, OptionValue } from './options';
import { Sheet } from './Sheet';
import type { SheetVisibilityProps } from './SheetModal';

interface OptionSheetProps<Value extends OptionValue> extends SheetVisibilityProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): React.JSX.Element {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
