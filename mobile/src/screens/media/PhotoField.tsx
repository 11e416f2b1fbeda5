import {
  useController,
  type FieldValues,
  type UseControllerProps,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoButton, type PhotoShape } from '../../components/media/PhotoButton';
import { PickFailureBanner } from '../../components/media/PickFailureBanner';
import { UploadPreview } from '../../components/media/UploadPreview';
import { ActionSheet, FieldError } from '../../components/ui';
import { useUploads } from '../../data/uploads';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { useSheet } from '../../hooks/useSheet';
import { getUploadErrorMessage } from '../../lib/errorMessage';
import { SPACING } from '../../theme';
import { listSourceActions, listUploadActions } from './mediaActions';

type PhotoPurpose = 'cvPhoto' | 'logo' | 'companyCover';

const SHAPE_BY_PURPOSE: Record<PhotoPurpose, PhotoShape> = {
  cvPhoto: 'circle',
  logo: 'square',
  companyCover: 'wide',
};

interface PhotoFieldProps<Values extends FieldValues, Output> extends Pick<
  UseControllerProps<Values, Path<Values>, Output>,
  'control' | 'name'
> {
  purpose: PhotoPurpose;
}

/** A field whose value is the key of one optional photo. Removing the photo sets it to ''. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  purpose,
}: PhotoFieldProps<Values, Output>): React.JSX.Element {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { field } = useController({ control, name });
  const key: string = field.value ?? '';
  const uploads = useUploads([key]);
  const state = uploads.getState(key);
  const picker = useMediaPicker({ getKeys: () => [], onAdd: replacePhoto });
  const shape = SHAPE_BY_PURPOSE[purpose];
  const isSquare = shape !== 'wide';
  const label = t(`media.${purpose}.${key ? 'change' : 'add'}`);

  function replacePhoto(newKey: string): void {
    uploads.cancelUpload(key);
    field.onChange(newKey);
  }

  const sourceActions = listSourceActions(
    { kinds: ['photo'], maxCount: 1, shouldCropSquare: isSquare },
    picker.pickMedia,
    t,
  );
  const uploadActions = listUploadActions(
    { state, onRetry: () => uploads.retryUpload(key), onRemove: () => replacePhoto('') },
    t,
  );

  return (
    <View style={styles.field}>
      <PhotoButton
        shape={shape}
        label={label}
        hint={t(
          state.status === 'waiting' ? 'common.waitingForConnection' : `media.${purpose}.hint`,
        )}
        isBusy={picker.isPicking}
        onPress={sheet.open}
        preview={
          key ? (
            <UploadPreview mediaKey={key} state={state} variant={isSquare ? 'square' : 'card'} />
          ) : null
        }
      />
      {state.status === 'failed' && <FieldError message={getUploadErrorMessage(state.code, t)} />}
      {picker.failure && (
        <PickFailureBanner failure={picker.failure} onDismiss={picker.dismissFailure} />
      )}
      <ActionSheet
        {...sheet.sheetProps}
        title={label}
        actions={key ? [...sourceActions, ...uploadActions] : sourceActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
