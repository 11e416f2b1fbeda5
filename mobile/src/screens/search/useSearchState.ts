import { useState } from 'react';

import type { SearchFilter } from '../../api/schema';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { applyRadiusCentre, EMPTY_FILTER, isEmptyFilter } from '../../lib/searchFilter';
import { useLocationStore } from '../../stores/locationStore';

interface SearchState {
  /** The content of the search field. */
  text: string;
  /** What to search for. Its query follows `text` after a pause in typing. */
  filter: SearchFilter;
  /** The user applied an empty filter, which lists every job instead of the suggestions. */
  isListingAllJobs: boolean;
  changeFilter: (changes: Partial<SearchFilter>) => void;
  applyFilter: (filter: SearchFilter) => void;
}

export function useSearchState(): SearchState {
  const position = useLocationStore((state) => state.position);
  const [{ input, isListingAllJobs }, setState] = useState({
    input: EMPTY_FILTER,
    isListingAllJobs: false,
  });
  const typedQuery = input.query.trim();
  const debouncedQuery = useDebouncedValue(typedQuery);
  // Clearing the field takes effect at once.
  const query = typedQuery === '' ? '' : debouncedQuery;

  return {
    text: input.query,
    filter: applyRadiusCentre({ ...input, query }, position),
    isListingAllJobs,
    changeFilter: (changes) =>
      setState({ input: { ...input, ...changes }, isListingAllJobs: false }),
    applyFilter: (filter) => setState({ input: filter, isListingAllJobs: isEmptyFilter(filter) }),
  };
}
