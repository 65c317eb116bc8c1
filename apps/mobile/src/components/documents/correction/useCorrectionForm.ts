import { z } from 'zod';

import { formatQuantity } from '@suindara/shared/formats/quantity';
import {
  type CorrectionDraft,
  correctionDraftSchema,
  diffCorrectionDraft,
} from '@suindara/shared/rules/correction-draft';
import { getExecutionDate } from '@suindara/shared/rules/warranty';
import { dateSchema } from '@suindara/shared/schemas/fields';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { type AppForm, useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { useRowReader } from '../../../hooks/useRowReader';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { createQuantitySchema } from '../../execution/products/quantity-schema';
import { useSaveCorrection } from './useSaveCorrection';

export function useCorrectionForm(order: CompletedOrder): AppForm<CorrectionDraft> {
  const { t } = useTranslation('documents');
  const locale = useLocale();
  const { goBack } = useAppNavigation();
  const rows = useRowReader();
  const saveCorrection = useSaveCorrection();
  const today = useToday();
  const executionDate = getExecutionDate(order);
  const productSchema = correctionDraftSchema.shape.productApplications.element.extend({
    quantity: createQuantitySchema(locale),
  });

  const form: AppForm<CorrectionDraft> = useAppForm({
    schema: correctionDraftSchema.extend({
      executionDate: dateSchema.refine(
        (date) => date <= today || date === executionDate,
        t('correction.futureDate'),
      ),
      productApplications: z.array(productSchema),
    }),
    defaultValues: {
      ...order,
      reason: '',
      executionDate,
      productApplications: order.productApplications.map((row) => ({
        ...row,
        quantity: formatQuantity(row.quantity, locale),
      })),
    },
    async onSubmit(draft) {
      const values = diffCorrectionDraft(order, draft, rows);
      if (!values) form.setError('root', { message: t('correction.unchanged') });
      else if (await saveCorrection(order, draft.reason, values)) goBack();
    },
  });
  return form;
}
