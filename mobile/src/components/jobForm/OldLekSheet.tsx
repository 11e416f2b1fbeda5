import { useTranslation } from 'react-i18next';

import { convertFromOldLek } from '../../lib/oldLek';
import { formatPayRange, type PayRange } from '../../lib/pay';
import { ListGroup, ListRow, Sheet, Text, type SheetVisibilityProps } from '../ui';

export interface OldLekSheetProps extends SheetVisibilityProps {
  typedRange: PayRange;
  onChoose: (range: PayRange) => void;
}

/** Offers the pay both as typed and converted from old lek. */
export function OldLekSheet({
  typedRange,
  onChoose,
  ...sheetProps
}: OldLekSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const convertedRange = convertFromOldLek(typedRange) ?? typedRange;

  return (
    <Sheet {...sheetProps} title={t('jobForm.oldLek.title')}>
      <Text color="textMuted">{t('jobForm.oldLek.message')}</Text>
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          title={formatPayRange(convertedRange, t)}
          subtitle={t('jobForm.oldLek.converted')}
          onPress={() => onChoose(convertedRange)}
        />
        <ListRow
          icon="cash"
          title={formatPayRange(typedRange, t)}
          subtitle={t('jobForm.oldLek.unchanged')}
          onPress={() => onChoose(typedRange)}
        />
      </ListGroup>
    </Sheet>
  );
}
