import type { Alert, SearchFilter } from '../api/schema';
import type { Position } from './position';
import { normalizeText } from './text';

export const MAX_QUERY_LENGTH = 100;
export const MAX_RECENT_QUERIES = 6;

export const EMPTY_FILTER: SearchFilter = {
  query: '',
  trade_ids: [],
  city_ids: [],
  types: [],
  benefits: [],
};

export function isEmptyFilter(filter: SearchFilter): boolean {
  return serializeFilter(filter) === serializeFilter(EMPTY_FILTER);
}

/** Filters that differ only in order, case or diacritics give the same string. */
export function serializeFilter(filter: SearchFilter): string {
  const lists = [filter.trade_ids, filter.city_ids, filter.types, filter.benefits];
  return JSON.stringify([
    normalizeText(filter.query),
    lists.map((values) => [...values].sort()),
    [filter.min_pay, filter.radius_km, filter.lat, filter.lng],
  ]);
}

/** Centres the filter's radius on `position`, or removes the radius if there is no position. */
export function applyRadiusCentre(filter: SearchFilter, position: Position | null): SearchFilter {
  const { radius_km, lat, lng, ...otherFields } = filter;
  return radius_km && position ? { ...otherFields, radius_km, ...position } : otherFields;
}

export function getAlertFilter({ id, active, last_run_at, ...filter }: Alert): SearchFilter {
  return filter;
}

export function findAlertByFilter(alerts: Alert[], filter: SearchFilter): Alert | undefined {
  return alerts.find((alert) => serializeFilter(alert) === serializeFilter(filter));
}

/** Puts `query` first and drops its earlier spelling. An empty query changes nothing. */
export function prependRecentQuery(recentQueries: string[], query: string): string[] {
  if (query === '') {
    return recentQueries;
  }
  const others = recentQueries.filter((other) => normalizeText(other) !== normalizeText(query));
  return [query, ...others].slice(0, MAX_RECENT_QUERIES);
}
