import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CompanyInput } from '../api/schema';
import { createTextSchema } from './textSchema';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;
export const MAX_ABOUT_LENGTH = 2000;

export function createCompanyFormSchema(t: TFunction): z.ZodType<CompanyInput, CompanyInput> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH, t).min(MIN_NAME_LENGTH, t('company.form.nameError')),
    trade_id: z.number(t('company.form.tradeError')),
    city_id: z.number(t('company.form.cityError')),
    about: createTextSchema(MAX_ABOUT_LENGTH, t),
    logo_key: z.string().optional(),
    cover_key: z.string().optional(),
  });
}
