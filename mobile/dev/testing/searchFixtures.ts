import type { Alert, JobCard, SearchResultPage } from '../../src/api/schema';
import { EMPTY_FILTER } from '../../src/lib/searchFilter';
import { buildPage } from './fixtures';

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return { ...EMPTY_FILTER, id: 'alert-id', query: 'barista', active: true, ...overrides };
}

export function buildSearchPage(items: JobCard[]): SearchResultPage {
  return { ...buildPage(items), total_count: items.length, is_total_count_capped: false };
}
