import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, OVERLAY_COLORS, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const FADE_DURATION_MS = 160;
const GRADIENT_COLORS = [OVERLAY_COLORS.translucent, OVERLAY_COLORS.transparent] as const;

interface CoverScroll {
  /** Whether the cover has scrolled under the header. */
  isSolid: boolean;
  /** Pass to the scroll view or PaginatedList that starts with the cover. */
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Drives a CoverHeader. `coverHeight` includes the part of the cover under the status bar. */
export function useCoverScroll(coverHeight: number): CoverScroll {
  const [isSolid, setIsSolid] = useState(false);
  const solidOffset = coverHeight - useSafeAreaInsets().top - HEIGHT.control;
  return {
    isSolid,
    onScroll: (event) => setIsSolid(event.nativeEvent.contentOffset.y >= solidOffset),
  };
}

export interface CoverHeaderProps {
  /** Shown once the header is solid. */
  title: string;
  isSolid: boolean;
  /** False, over a skeleton, omits the gradient and the light status bar. */
  isOverImage?: boolean;
  /** `none` is for a tab screen. */
  navigationIcon?: 'back' | 'none';
  /** IconButtons of the `floating` variant. */
  actions?: ReactNode;
}

/** A header over the cover image of an edge-to-edge Screen. Render it before the scrolling content. */
export function CoverHeader({
  title,
  isSolid,
  isOverImage = true,
  navigationIcon = 'back',
  actions,
}: CoverHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      {isOverImage && isFocused && !isSolid && <StatusBar style="light" />}
      {isOverImage && (
        <LinearGradient
          colors={GRADIENT_COLORS}
          style={[styles.layer, { height: insets.top * 1.5 }]}
        />
      )}
      <Animated.View
        style={[styles.layer, styles.solidLayer, isSolid && styles.touchBlocking, fadeStyle]}
      />
      {navigationIcon === 'back' && (
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {isSolid && (
          <Text aria-hidden variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  solidLayer: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  touchBlocking: { pointerEvents: 'auto' },
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: HEIGHT.touchTarget,
    pointerEvents: 'none',
  },
}));
