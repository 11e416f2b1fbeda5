import { FlatList, type FlatListProps } from 'react-native';

export const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * FlashList renders no rows without native layout. This list renders all of them at once, and its
 * batching timer, which would update state outside `act`, never fires.
 */
export function FlashList<Item>(props: FlatListProps<Item>): React.JSX.Element {
  return (
    <FlatList
      {...props}
      initialNumToRender={props.data?.length}
      updateCellsBatchingPeriod={MAX_TIMER_DELAY_MS}
    />
  );
}
