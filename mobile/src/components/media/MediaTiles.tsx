import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import type { UploadState } from '../../outbox/MediaUploader';
import { RADIUS, SPACING } from '../../theme';
import { Icon, Spinner, Text, Touchable } from '../ui';
import { UploadPreview } from './UploadPreview';

/** Lays tiles out four to a row. */
export function MediaTileGrid({ children }: { children: ReactNode }): React.JSX.Element {
  return <View style={useStyles().grid}>{children}</View>;
}

interface AddMediaTileProps {
  isBusy: boolean;
  onPress: () => void;
}

export function AddMediaTile({ isBusy, onPress }: AddMediaTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t('media.add')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.tile, styles.addTile]}
      >
        {isBusy ? <Spinner color="accent" /> : <Icon name="camera" size={26} color="accent" />}
      </Touchable>
    </View>
  );
}

/** Fills the rest of the row while the grid has only its AddMediaTile. */
export function MediaTileHint(): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Text variant="caption" color="textMuted" style={styles.hint}>
      {t('media.hint')}
    </Text>
  );
}

interface MediaTileProps {
  mediaKey: string;
  label: string;
  state: UploadState;
  isCover: boolean;
  onPress: () => void;
}

export function MediaTile({
  mediaKey,
  label,
  state,
  isCover,
  onPress,
}: MediaTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${label}, ${t(`media.status.${state.status}`)}`}
        onPress={onPress}
        style={[styles.tile, state.status === 'failed' && styles.failedTile]}
      >
        <UploadPreview mediaKey={mediaKey} state={state} />
        {isCover && state.status === 'uploaded' && (
          <View style={styles.coverBadge}>
            <Text variant="tabLabel" numberOfLines={1} allowFontScaling={false}>
              {t('media.coverBadge')}
            </Text>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  hint: { flex: 1, alignSelf: 'center', paddingHorizontal: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.tones.neutral.background,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
  failedTile: { borderWidth: 2, borderColor: colors.tones.danger.foreground },
  coverBadge: {
    position: 'absolute',
    bottom: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
}));
