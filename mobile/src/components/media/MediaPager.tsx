import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Media } from '../../api/schema';

interface MediaPagerProps {
  items: Media[];
  height: number;
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPage: (item: Media, index: number) => ReactNode;
}

/** Full-width pages. Only the current one and its neighbours are mounted, and so downloaded. */
export function MediaPager({
  items,
  height,
  initialIndex,
  onIndexChange,
  renderPage,
}: MediaPagerProps): React.JSX.Element {
  const { width } = useWindowDimensions();

  function reportIndex(offset: number): void {
    onIndexChange(Math.max(0, Math.min(items.length - 1, Math.round(offset / width))));
  }

  return (
    <FlatList
      data={items}
      horizontal
      pagingEnabled
      focusable
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => reportIndex(nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPage(item, index)}</View>
      )}
    />
  );
}
