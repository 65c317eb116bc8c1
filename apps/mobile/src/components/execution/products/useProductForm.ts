import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { computeAppliedConcentration } from '@suindara/shared/formats/concentration';
import { formatQuantity } from '@suindara/shared/formats/quantity';
import { productFieldsSchema } from '@suindara/shared/schemas/catalog';
import { productApplicationFieldsSchema } from '@suindara/shared/schemas/order-children';

import type { AppForm } from '../../../hooks/useAppForm';
import { useCompany } from '../../../hooks/useCompany';
import { useLocale } from '../../../hooks/useLocale';
import { useRowReader } from '../../../hooks/useRowReader';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { useOrderWriter } from '../useOrderWriter';
import { useUsageDefaults } from '../useUsageDefaults';
import { createQuantitySchema } from './quantity-schema';

const productFormSchema = productApplicationFieldsSchema.omit({ productSnapshot: true });
type ProductValues = z.infer<typeof productFormSchema>;

/** The fields that follow the chosen product, with their values for a product never used. */
const UNUSED_PRODUCT_VALUES = { unit: 'ml', dilution: '', batch: '', batchExpiry: '' } as const;

interface ProductForm {
  form: AppForm<ProductValues>;
  isRecorded: boolean;
  recentAreas: string[];
  /** Fills in the unit, dilution, batch and expiry with which the product was last used. */
  applyLastUse: (productId: string) => void;
  /** Recomputes the concentration of use from the product and the dilution. */
  proposeConcentration: () => void;
}

export function useProductForm(rowId: string): ProductForm {
  const locale = useLocale();
  const rows = useRowReader();
  const { documentLocale } = useCompany();
  const { order } = useExecution();
  const usageDefaults = useUsageDefaults();
  const { saveRows } = useOrderWriter(order.id);
  const application = order.productApplications.find((row) => row.id === rowId);

  /** An edit keeps the recorded snapshot unless it changes the product. */
  function findProductSnapshot(productId: string): z.infer<typeof productFieldsSchema> | undefined {
    return application?.productId === productId
      ? application.productSnapshot
      : productFieldsSchema.safeParse(rows.getRow('products', productId)).data;
  }

  const form = useDraftForm<ProductValues, ProductValues>({
    schema: productFormSchema.extend({ quantity: createQuantitySchema(locale) }),
    defaultValues: application
      ? {
          ...productFormSchema.parse(application),
          quantity: formatQuantity(application.quantity, locale),
        }
      : {
          ...UNUSED_PRODUCT_VALUES,
          productId: '',
          quantity: '',
          appliedConcentration: '',
          area: '',
        },
    onSubmit(values) {
      const fields = { ...values, productSnapshot: findProductSnapshot(values.productId) };
      return saveRows([{ table: 'productApplications', rowId, fields }]);
    },
  });

  function fillField(name: keyof ProductValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
  }

  function proposeConcentration(): void {
    const { productId, dilution } = form.getValues();
    const lastUse = usageDefaults.lastUseByProductId.get(productId);
    const concentration = findProductSnapshot(productId)?.concentration ?? '';
    // Where it cannot be computed, the value typed for the same dilution before still holds.
    const typedBefore = lastUse?.dilution === dilution ? lastUse.appliedConcentration : null;
    fillField(
      'appliedConcentration',
      computeAppliedConcentration(concentration, dilution, documentLocale) ?? typedBefore ?? '',
    );
  }

  const previousProductId = useWatch({ control: form.control, name: 'productId' });

  function applyLastUse(productId: string): void {
    if (productId === previousProductId) return;
    const lastUse = usageDefaults.lastUseByProductId.get(productId) ?? UNUSED_PRODUCT_VALUES;
    for (const name of ['unit', 'dilution', 'batch', 'batchExpiry'] as const) {
      // Input given before the first choice is the user's; after it, it describes another product.
      const isUserInput =
        !previousProductId && form.getValues(name) !== UNUSED_PRODUCT_VALUES[name];
      if (!isUserInput) fillField(name, lastUse[name]);
    }
    proposeConcentration();
  }

  return {
    form,
    isRecorded: !!application,
    recentAreas: usageDefaults.recentAreas,
    applyLastUse,
    proposeConcentration,
  };
}
