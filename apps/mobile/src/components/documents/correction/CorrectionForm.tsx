import { type ReactElement, useState } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import { sortByStationNumber } from '@suindara/shared/rules/execution/station-readings';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { useReadOnlyReason } from '../../../hooks/useReadOnlyReason';
import { useTranslation } from '../../../hooks/useTranslation';
import type { RouteParams } from '../../../types/routes';
import { Card } from '../../common/Card';
import { FormScreen } from '../../common/form/FormScreen';
import { TextField } from '../../common/form/TextField';
import { RowGroup } from '../../common/RowGroup';
import { Section } from '../../common/Section';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { EquipmentGroup } from './EquipmentGroup';
import { PestGroup } from './PestGroup';
import { ProductGroup } from './ProductGroup';
import { useCorrectionForm } from './useCorrectionForm';
import { ClientGroup, ExecutionGroup, InstructionsGroup } from './VisitGroups';

interface CorrectionFormProps {
  storedOrder: CompletedOrder;
  expandedGroup: RouteParams['OrderCorrection']['group'];
}

export function CorrectionForm({ storedOrder, expandedGroup }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { sections } = useDocumentLanguage().texts;
  const readOnlyReason = useReadOnlyReason();
  // Edits are compared with the order as the form opened, so a correction that another admin
  // saves meanwhile is not reverted.
  const [order] = useState(() => applyCorrections(storedOrder));
  const form = useCorrectionForm(order);

  return (
    <FormScreen
      form={form}
      title={t('correction.title')}
      subtitle={t('common:orderNumber', { number: formatOrderNumber(storedOrder) })}
      submitLabel={t('correction.save')}
      disabledReason={readOnlyReason}
    >
      <Card>
        <TextField
          control={form.control}
          name="reason"
          label={t('correction.reason')}
          hint={t('correction.hint')}
          multiline
        />
      </Card>
      <Section title={t('correction.visit')}>
        <RowGroup>
          <ClientGroup order={order} />
          <ExecutionGroup />
          <PestGroup isInitiallyExpanded={expandedGroup === 'targetPests'} />
          <InstructionsGroup isInitiallyExpanded={expandedGroup === 'clientInstructions'} />
        </RowGroup>
      </Section>
      {order.productApplications.length > 0 && (
        <Section title={sections.products}>
          <RowGroup>
            {order.productApplications.map(({ id }, index) => (
              <ProductGroup key={id} index={index} order={order} />
            ))}
          </RowGroup>
        </Section>
      )}
      {order.equipmentInstalls.length > 0 && (
        <Section title={sections.equipment}>
          <RowGroup>
            {sortByStationNumber(order.equipmentInstalls).map((install) => (
              <EquipmentGroup
                key={install.id}
                install={install}
                index={order.equipmentInstalls.indexOf(install)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
