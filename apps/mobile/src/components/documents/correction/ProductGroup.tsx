import type { ReactElement } from 'react';

import { computeAppliedConcentration } from '@suindara/shared/formats/concentration';
import type { CorrectionDraft } from '@suindara/shared/rules/correction-draft';
import { getExecutionDate } from '@suindara/shared/rules/warranty';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { useTranslation } from '../../../hooks/useTranslation';
import { FieldRow } from '../../common/form/FieldRow';
import { useAppFormContext } from '../../common/form/form-context';
import { TextField } from '../../common/form/TextField';
import { BatchExpiryField } from '../../execution/products/BatchExpiryField';
import { QuantityFields } from '../../execution/products/QuantityFields';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { FieldGroup } from './FieldGroup';
import { useDraftValue } from './useDraftValue';

const LABEL_FIELDS = [
  'activeIngredient',
  'chemicalGroup',
  'registrationNumber',
  'antidote',
] as const;

interface ProductGroupProps {
  index: number;
  order: CompletedOrder;
}

export function ProductGroup({ index, order }: ProductGroupProps): ReactElement {
  const { t } = useTranslation('execution');
  const { fields } = useDocumentLanguage().texts;
  const { getValues, setValue } = useAppFormContext<CorrectionDraft>();
  const path = `productApplications.${index}` as const;
  const { productSnapshot, batch, batchExpiry } = useDraftValue(path);

  /** The recorded concentration of use is void once either of its factors changes. */
  function proposeConcentration(): void {
    const concentration = computeAppliedConcentration(
      getValues(`${path}.productSnapshot.concentration`),
      getValues(`${path}.dilution`),
      order.issuerSnapshot.documentLocale,
    );
    setValue(`${path}.appliedConcentration`, concentration);
  }

  return (
    <FieldGroup
      title={productSnapshot.name || fields.productName}
      summary={t('products.batchSummary', { batch, batchExpiry })}
      names={[path]}
    >
      <FieldRow>
        <TextField name={`${path}.batch`} kind="code" label={fields.batch} />
        <BatchExpiryField name={`${path}.batchExpiry`} applicationDate={getExecutionDate(order)} />
      </FieldRow>
      <QuantityFields namePrefix={`${path}.`} />
      <TextField
        name={`${path}.dilution`}
        label={fields.dilution}
        onChangeText={proposeConcentration}
      />
      <TextField
        name={`${path}.appliedConcentration`}
        label={fields.appliedConcentration}
        isOptional
      />
      <TextField name={`${path}.area`} label={fields.area} />
      <TextField name={`${path}.productSnapshot.name`} label={fields.productName} />
      <TextField
        name={`${path}.productSnapshot.concentration`}
        label={fields.concentration}
        onChangeText={proposeConcentration}
      />
      {LABEL_FIELDS.map((field) => (
        <TextField key={field} name={`${path}.productSnapshot.${field}`} label={fields[field]} />
      ))}
    </FieldGroup>
  );
}
