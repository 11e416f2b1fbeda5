import type { TFunction } from 'i18next';

import type { MediaKind } from '../../api/schema';
import type { SheetAction } from '../../components/ui';
import type { PickRequest } from '../../dependencies';
import type { UploadState } from '../../outbox/MediaUploader';
import type { IconName } from '../../theme';

const CAMERA_ICON_BY_KIND: Record<MediaKind, IconName> = { photo: 'camera', video: 'videocam' };

/** The library, and the camera once for each kind, since Android's camera opens in one mode. */
export function listSourceActions(
  request: Omit<PickRequest, 'source'>,
  onPick: (request: PickRequest) => void,
  t: TFunction,
): SheetAction[] {
  return [
    {
      label: t('media.chooseFromLibrary'),
      icon: 'images',
      onPress: () => onPick({ ...request, source: 'library' }),
    },
    ...request.kinds.map((kind) => ({
      label: t(`media.capture.${kind}`),
      icon: CAMERA_ICON_BY_KIND[kind],
      onPress: () => onPick({ ...request, source: 'camera', kinds: [kind], maxCount: 1 }),
    })),
  ];
}

interface UploadActionOptions {
  state: UploadState;
  onRetry: () => void;
  onRemove: () => void;
}

export function listUploadActions(
  { state, onRetry, onRemove }: UploadActionOptions,
  t: TFunction,
): SheetAction[] {
  const retryAction: SheetAction = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  const removeAction: SheetAction = {
    label: t('common.remove'),
    icon: 'trash',
    isDestructive: true,
    onPress: onRemove,
  };
  return state.status === 'failed' ? [retryAction, removeAction] : [removeAction];
}
