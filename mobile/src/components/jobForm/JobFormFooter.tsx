import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from '../ui';

export type JobFormAction = 'saveDraft' | 'publish' | 'saveChanges';

interface JobFormFooterProps {
  /** A job that was published cannot return to being a draft. */
  wasPublished: boolean;
  pendingAction: JobFormAction | undefined;
  onSubmit: (action: JobFormAction) => void;
}

export function JobFormFooter({
  wasPublished,
  pendingAction,
  onSubmit,
}: JobFormFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const actions: JobFormAction[] = wasPublished ? ['saveChanges'] : ['saveDraft', 'publish'];

  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action}
          label={t(`jobForm.${action}`)}
          variant={action === 'saveDraft' ? 'secondary' : 'primary'}
          isSubmitting={pendingAction === action}
          isDisabled={pendingAction !== undefined && pendingAction !== action}
          onPress={() => onSubmit(action)}
          style={action !== 'saveDraft' && styles.mainButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
