import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Page, PaginatedQuery } from '../../data/pagination';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useColors } from '../../hooks/useColors';
import { HEIGHT, SPACING } from '../../theme';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';
import { Spinner } from './Spinner';
import { StaleDataBanner } from './StaleDataBanner';
import { Text } from './Text';

const SKELETON_COUNT = 5;
/** The next page is requested this many screen heights before the end. */
const END_REACHED_THRESHOLD = 2;

interface PaginatedListProps<Item> {
  query: PaginatedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  /** The skeleton of one item. */
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Names what failed to load. */
  errorTitle?: string;
  /** Scrolls with the items, inside the screen padding. It provides its own bottom spacing. */
  header?: ReactNode;
  /** Follows the last item, so an empty list omits it. It provides its own top spacing. */
  footer?: ReactNode;
  /** Scrolls above everything else at the full width, for a screen that starts with an image. */
  cover?: ReactNode;
  /** The default is the gap between cards. */
  Separator?: ComponentType;
  /** Called on pull to refresh, for other queries that the screen shows. */
  onRefresh?: () => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A virtualized list with its loading, empty, error, offline, refresh and paging states. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  errorTitle,
  header,
  footer,
  cover,
  Separator = CardGap,
  onRefresh,
  onScroll,
}: PaginatedListProps<Item>): React.JSX.Element {
  const colors = useColors();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  // Separate from the query's state, so that a background refetch shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  useScrollToTop(listRef);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    await query.refetchFirstPage();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    // A covered screen can have no layout, and its list then reports the end after every page.
    if (!query.hasNextPage || query.isFetchNextPageError || !navigation.isFocused()) {
      return;
    }
    if (query.isRefetching) {
      // Waits for the refetch in flight, which replaces the cursor.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyList(): ReactNode {
    if (query.isLoadingError) {
      return (
        <ErrorState title={errorTitle} error={query.error} onRetry={() => void query.refetch()} />
      );
    }
    return query.isPending ? <ListSkeleton>{skeleton}</ListSkeleton> : emptyState;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View>
          <View style={styles.cover}>{cover}</View>
          <StaleDataBanner query={query} style={styles.banner} />
          {header}
        </View>
      }
      ListEmptyComponent={<View>{renderEmptyList()}</View>}
      ListFooterComponent={
        <View>
          <ListFooter query={query} />
          {items.length > 0 && footer}
        </View>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
          // A list with a cover starts under the status bar.
          progressViewOffset={cover ? topInset : 0}
        />
      }
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      onScroll={onScroll}
      // The default would leave an item that is added at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingTop: cover ? 0 : SPACING.xs,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}

function CardGap(): React.JSX.Element {
  return <View style={styles.cardGap} />;
}

function ListSkeleton({ children }: { children: ReactNode }): React.JSX.Element {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </SkeletonGroup>
  );
}

function ListFooter({ query }: { query: PaginatedQuery<unknown> }): React.JSX.Element | null {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <View style={styles.footer}>
        <Text color="textMuted">{t('common.loadMoreFailed')}</Text>
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="small"
          onPress={() => void query.fetchNextPage()}
        />
      </View>
    );
  }
  return <View style={styles.footer}>{query.isFetching && <Spinner />}</View>;
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -SPACING.screen },
  banner: { marginBottom: SPACING.md },
  cardGap: { height: SPACING.md },
  footer: {
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHT.control,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
});
