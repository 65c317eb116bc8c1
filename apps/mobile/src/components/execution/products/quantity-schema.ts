import { z } from 'zod';

import {
  formatQuantity,
  type ParsedQuantity,
  parseQuantity,
} from '@suindara/shared/formats/quantity';
import type { Locale } from '@suindara/shared/schemas/company';
import { requiredTextSchema } from '@suindara/shared/schemas/fields';

import { i18n } from '../../../i18n/i18n';

function describeProblem(
  quantity: Exclude<ParsedQuantity, { status: 'valid' }>,
  locale: Locale,
): string {
  return quantity.status === 'ambiguous'
    ? i18n.t('execution:products.quantityErrors.ambiguous', {
        decimalReading: formatQuantity(quantity.decimalReading, locale),
        groupedReading: formatQuantity(quantity.groupedReading, locale),
      })
    : i18n.t(`execution:products.quantityErrors.${quantity.status}`);
}

/** Converts a quantity as typed in `locale` to the decimal string that rows store. */
export function createQuantitySchema(locale: Locale): z.ZodType<string, string> {
  return requiredTextSchema.transform((text, context) => {
    const quantity = parseQuantity(text, locale);
    if (quantity.status === 'valid') return quantity.value;
    context.addIssue({ code: 'custom', message: describeProblem(quantity, locale) });
    return z.NEVER;
  });
}
