import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AddMediaTile,
  MediaTile,
  MediaTileGrid,
  MediaTileHint,
} from '../../components/media/MediaTiles';
import { PickFailureBanner } from '../../components/media/PickFailureBanner';
import { ActionSheet, Field, Text, type SheetAction } from '../../components/ui';
import { useUploads } from '../../data/uploads';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { useSheet } from '../../hooks/useSheet';
import { getUploadErrorMessage } from '../../lib/errorMessage';
import type { JobFormValues } from '../../lib/jobFormValues';
import {
  countFreeSlots,
  listAddableKinds,
  MAX_COUNT_BY_KIND,
  moveToFront,
  sortPhotosFirst,
} from '../../lib/jobMedia';
import { filterKeysByKind, getCoverKey, getMediaKind } from '../../lib/media';
import { listSourceActions, listUploadActions } from './mediaActions';

/** The photos and video of the job form. Pressing a tile offers cover, retry and remove. */
export function JobMediaField(): React.JSX.Element {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<JobFormValues>();
  const { value: keys, onChange: setKeys } = useController({ control, name: 'mediaKeys' }).field;
  const uploads = useUploads(keys);
  // Importing takes several renders, so these callbacks must not use the `keys` of this one.
  const picker = useMediaPicker({
    getKeys: () => getValues('mediaKeys'),
    onAdd: (key) => setKeys(sortPhotosFirst([...getValues('mediaKeys'), key])),
  });
  const sourceSheet = useSheet();
  const tileSheet = useSheet();
  const [selection, setSelection] = useState({ key: '', label: '' });

  const coverKey = getCoverKey(keys);
  const kinds = listAddableKinds(keys);
  const maxCount = countFreeSlots(keys, 'photo') + countFreeSlots(keys, 'video');
  const states = keys.map(uploads.getState);
  const failedState = states.find((state) => state.status === 'failed');

  function listTileActions(key: string): SheetAction[] {
    const coverAction: SheetAction = {
      label: t('media.useAsCover'),
      icon: 'star',
      onPress: () => setKeys(moveToFront(keys, key)),
    };
    const uploadActions = listUploadActions(
      {
        state: uploads.getState(key),
        onRetry: () => uploads.retryUpload(key),
        onRemove: () => removeKey(key),
      },
      t,
    );
    const canBecomeCover = getMediaKind(key) === 'photo' && key !== coverKey;
    return canBecomeCover ? [coverAction, ...uploadActions] : uploadActions;
  }

  function removeKey(removedKey: string): void {
    uploads.cancelUpload(removedKey);
    setKeys(keys.filter((key) => key !== removedKey));
  }

  function renderTile(key: string, index: number): React.JSX.Element {
    const name = key === coverKey ? 'cover' : getMediaKind(key);
    const label = t(`media.tile.${name}`, { number: index + 1 });
    return (
      <MediaTile
        key={key}
        mediaKey={key}
        label={label}
        state={uploads.getState(key)}
        isCover={key === coverKey}
        onPress={() => {
          setSelection({ key, label });
          tileSheet.open();
        }}
      />
    );
  }

  return (
    <>
      <Field
        label={t('media.title')}
        labelAction={<PhotoCounter photoCount={filterKeysByKind(keys, 'photo').length} />}
        hint={uploads.isWaitingForConnection ? t('common.waitingForConnection') : undefined}
        error={failedState && getUploadErrorMessage(failedState.code, t)}
      >
        <MediaTileGrid>
          {maxCount > 0 && <AddMediaTile isBusy={picker.isPicking} onPress={sourceSheet.open} />}
          {keys.length === 0 ? <MediaTileHint /> : keys.map(renderTile)}
        </MediaTileGrid>
      </Field>
      {picker.failure && (
        <PickFailureBanner failure={picker.failure} onDismiss={picker.dismissFailure} />
      )}
      <ActionSheet
        {...sourceSheet.sheetProps}
        title={t('media.add')}
        actions={listSourceActions(
          { kinds, maxCount, shouldCropSquare: false },
          picker.pickMedia,
          t,
        )}
      />
      <ActionSheet
        {...tileSheet.sheetProps}
        title={selection.label}
        actions={listTileActions(selection.key)}
      />
    </>
  );
}

function PhotoCounter({ photoCount }: { photoCount: number }): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="textMuted">
      {t('media.photoCount', { photoCount, limit: MAX_COUNT_BY_KIND.photo })}
    </Text>
  );
}
