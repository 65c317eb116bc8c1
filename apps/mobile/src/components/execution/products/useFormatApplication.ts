import { formatQuantity } from '@suindara/shared/formats/quantity';
import type { ProductUse } from '@suindara/shared/rules/execution/usage-defaults';

import { useLocale } from '../../../hooks/useLocale';
import { useTranslation } from '../../../hooks/useTranslation';

/** Returns a function that describes an application in one line: "50 ml · 10 ml/L · Kitchen". */
export function useFormatApplication(): (use: ProductUse) => string {
  const { t } = useTranslation('execution');
  const locale = useLocale();
  return ({ quantity, unit, dilution, area }) =>
    `${formatQuantity(quantity, locale)} ${t(`products.units.${unit}`)} · ${dilution} · ${area}`;
}
