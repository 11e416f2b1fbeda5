import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  benefitValues,
  jobTypeValues,
  radiusKmValues,
  type RadiusKm,
  type SearchFilter,
} from '../api/schema';
import { formatPayInput, parseOptionalPay } from './pay';
import { createOptionalPaySchema } from './paySchema';
import type { Position } from './position';
import { applyRadiusCentre, MAX_QUERY_LENGTH } from './searchFilter';
import { createTextSchema } from './textSchema';

export interface FilterFormValues extends Omit<
  SearchFilter,
  'min_pay' | 'radius_km' | 'lat' | 'lng'
> {
  /** As typed. */
  minPay: string;
  radiusKm: RadiusKm | null;
}

export function createFilterFormSchema(
  t: TFunction,
): z.ZodType<FilterFormValues, FilterFormValues> {
  return z.object({
    query: createTextSchema(MAX_QUERY_LENGTH, t),
    trade_ids: z.array(z.number()),
    city_ids: z.array(z.number()),
    types: z.array(z.enum(jobTypeValues)),
    benefits: z.array(z.enum(benefitValues)),
    minPay: createOptionalPaySchema(t),
    radiusKm: z.literal(radiusKmValues).nullable(),
  });
}

export function convertFilterToValues(filter: SearchFilter, t: TFunction): FilterFormValues {
  const { min_pay, radius_km, lat, lng, ...otherFields } = filter;
  return {
    ...otherFields,
    minPay: formatPayInput(min_pay, t),
    radiusKm: radius_km ?? null,
  };
}

/** Ignores an invalid amount, so that the result count follows a form that is being typed in. */
export function convertValuesToFilter(
  { minPay, radiusKm, ...otherFields }: FilterFormValues,
  position: Position | null,
): SearchFilter {
  const filter = {
    ...otherFields,
    min_pay: parseOptionalPay(minPay),
    radius_km: radiusKm ?? undefined,
  };
  return applyRadiusCentre(filter, position);
}
