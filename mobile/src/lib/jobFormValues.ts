import type { TFunction } from 'i18next';

import type { Benefit, CityId, Company, Job, JobInput, JobType, TradeId } from '../api/schema';
import { formatPayInput, parseOptionalPay, type PayRange } from './pay';
import { readPosition, type Position } from './position';

export interface JobFormValues {
  /** Part of the values, so that a restored form resends under the same id. */
  jobId: string;
  /** Selects the rules: a draft may be incomplete. */
  isDraft: boolean;
  title: string;
  tradeId: TradeId;
  /** Once true, the title no longer suggests the trade. */
  isTradeChosen: boolean;
  type: JobType;
  cityId: CityId;
  area: string;
  mapPoint: Position | null;
  /** Both amounts are text, as typed. */
  payMin: string;
  payMax: string;
  isNegotiable: boolean;
  benefits: Benefit[];
  description: string;
  requirements: string;
  openings: number;
  mediaKeys: string[];
}

export const EMPTY_JOB_INPUT: JobInput = {
  title: '',
  area: '',
  negotiable: false,
  description: '',
  requirements: '',
  benefits: [],
  media_keys: [],
};

/** Returns the input that leaves `job` as it is. */
export function convertJobToInput(job: Job): JobInput {
  return {
    title: job.title,
    trade_id: job.trade_id,
    type: job.type,
    city_id: job.city_id,
    area: job.area,
    lat: job.lat,
    lng: job.lng,
    pay_min: job.pay_min,
    pay_max: job.pay_max,
    negotiable: job.negotiable,
    benefits: job.benefits,
    description: job.description,
    requirements: job.requirements,
    openings: job.openings,
    media_keys: job.media.map(({ key }) => key),
  };
}

/** What `input` leaves out defaults to the company's trade and city, full time and one opening. */
export function convertInputToValues(
  { jobId, input, company }: { jobId: string; input: JobInput; company: Company },
  t: TFunction,
): JobFormValues {
  return {
    jobId,
    isDraft: false,
    title: input.title,
    tradeId: input.trade_id ?? company.trade_id,
    isTradeChosen: input.title !== '',
    type: input.type ?? 'full',
    cityId: input.city_id ?? company.city_id,
    area: input.area,
    mapPoint: readPosition(input),
    ...formatPayValues(input, t),
    isNegotiable: input.negotiable,
    benefits: input.benefits,
    description: input.description,
    requirements: input.requirements,
    openings: input.openings ?? 1,
    mediaKeys: input.media_keys,
  };
}

type DefaultedField = 'trade_id' | 'type' | 'city_id' | 'openings';

export function convertValuesToInput(values: JobFormValues): JobInput & Pick<Job, DefaultedField> {
  return {
    title: values.title.trim(),
    trade_id: values.tradeId,
    type: values.type,
    city_id: values.cityId,
    area: values.area.trim(),
    lat: values.mapPoint?.lat,
    lng: values.mapPoint?.lng,
    ...readPayRange(values),
    negotiable: values.isNegotiable,
    benefits: values.benefits,
    description: values.description.trim(),
    requirements: values.requirements.trim(),
    openings: values.openings,
    media_keys: values.mediaKeys,
  };
}

type PayValues = Pick<JobFormValues, 'payMin' | 'payMax'>;

export function formatPayValues(range: PayRange, t: TFunction): PayValues {
  return {
    payMin: formatPayInput(range.pay_min, t),
    payMax: formatPayInput(range.pay_max, t),
  };
}

/** An empty or invalid amount is undefined. */
export function readPayRange(values: PayValues): PayRange {
  return { pay_min: parseOptionalPay(values.payMin), pay_max: parseOptionalPay(values.payMax) };
}
