import type { IconName } from '../../theme';
import type { Action } from './Button';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetVisibilityProps } from './SheetModal';

export interface SheetAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetVisibilityProps {
  title: string;
  actions: readonly SheetAction[];
}

/** The menu behind a "More options" button. Pressing an action closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): React.JSX.Element {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
