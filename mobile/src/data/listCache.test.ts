import { buildPage } from '../../dev/testing/fixtures';
import { listCachedItems, removeCachedItems } from './listCache';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

function createListFixture() {
  const queryClient = createQueryClient();
  const pages = [buildPage([{ id: 'first' }], 'cursor'), buildPage([{ id: 'second' }])];
  queryClient.setQueryData(queryKeys.feed, { pages, pageParams: [undefined, 'cursor'] });
  return queryClient;
}

it('changes an item on a later page', () => {
  const queryClient = createListFixture();

  removeCachedItems(queryClient, queryKeys.feed, ['second']);

  expect(listCachedItems(queryClient, queryKeys.feed)).toEqual([{ id: 'first' }]);
});

it('does not update a list without the item', () => {
  const queryClient = createListFixture();
  const expected = queryClient.getQueryState(queryKeys.feed);

  removeCachedItems(queryClient, queryKeys.feed, ['absent']);

  expect(queryClient.getQueryState(queryKeys.feed)).toBe(expected);
});

it('keeps a changed list invalidated', async () => {
  const queryClient = createListFixture();
  await queryClient.invalidateQueries();

  removeCachedItems(queryClient, queryKeys.feed, ['first']);

  expect(queryClient.getQueryState(queryKeys.feed)?.isInvalidated).toBe(true);
});
