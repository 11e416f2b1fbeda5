import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '../../api/schema';
import { MediaImage } from '../../components/media/MediaImage';
import { MediaPager } from '../../components/media/MediaPager';
import { PlaySymbol } from '../../components/media/Overlays';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { IconButton, Text, Touchable } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { HEIGHT, OVERLAY_COLORS, SPACING } from '../../theme';

export function MediaViewerScreen({
  route,
  navigation,
}: RootScreenProps<'MediaViewer'>): React.JSX.Element {
  const { media, initialIndex, isPrivate } = route.params;
  const { t } = useTranslation();
  // A notification or a link can open another screen above this one.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const pageHeight = useSafeAreaFrame().height - insets.top - insets.bottom - HEIGHT.control;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  // Swiping to the video shows its poster. Only a tap on it, here or in the gallery, downloads it.
  const [isPlaying, setIsPlaying] = useState(media[initialIndex]?.kind === 'video');

  function changePage(index: number): void {
    if (index !== currentIndex) {
      setCurrentIndex(index);
      setIsPlaying(false);
    }
  }

  function renderPage({ key, kind }: Media): React.JSX.Element {
    if (kind === 'photo') {
      return <ZoomablePhoto mediaKey={key} isPrivate={isPrivate} />;
    }
    if (isPlaying && isFocused) {
      return <VideoPlayer mediaKey={key} isPrivate={isPrivate} />;
    }
    return (
      <Touchable
        aria-label={t('media.playVideo')}
        onPress={() => setIsPlaying(true)}
        style={styles.poster}
      >
        <MediaImage mediaKey={key} variant="poster" isPrivate={isPrivate} contentFit="contain" />
        <PlaySymbol />
      </Touchable>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="overlay"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Text variant="bodyStrong" color="overlay" isCentered style={styles.counter}>
          {`${currentIndex + 1} / ${media.length}`}
        </Text>
      </View>
      <MediaPager
        items={media}
        height={pageHeight}
        initialIndex={initialIndex}
        onIndexChange={changePage}
        renderPage={renderPage}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.opaque },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEIGHT.control,
    paddingHorizontal: SPACING.sm,
  },
  counter: { flex: 1, marginRight: HEIGHT.touchTarget },
  poster: { flex: 1 },
});
