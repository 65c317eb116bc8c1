import type { ReactElement } from 'react';

import { QUANTITY_UNITS } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { ChoiceField } from '../../common/form/ChoiceField';
import { TextField } from '../../common/form/TextField';

/** `namePrefix` is the path of the object that holds `quantity` and `unit`, with its dot. */
export function QuantityFields({ namePrefix = '' }: { namePrefix?: string }): ReactElement {
  const { t } = useTranslation('execution');
  return (
    <>
      <TextField name={`${namePrefix}quantity`} kind="decimal" label={t('products.quantity')} />
      <ChoiceField
        name={`${namePrefix}unit`}
        label={t('products.unit')}
        options={QUANTITY_UNITS.map((value) => ({ value, label: t(`products.units.${value}`) }))}
      />
    </>
  );
}
