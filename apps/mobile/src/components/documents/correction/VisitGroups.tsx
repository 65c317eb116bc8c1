import type { ReactElement } from 'react';

import { joinValues } from '@suindara/shared/documents/printed-values';
import { formatDate } from '@suindara/shared/formats/calendar-date';
import { dateSchema } from '@suindara/shared/schemas/fields';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { useTranslation } from '../../../hooks/useTranslation';
import { DateField } from '../../common/form/DateField';
import { TextField } from '../../common/form/TextField';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { FieldGroup } from './FieldGroup';
import { useDraftValue } from './useDraftValue';

export function ClientGroup({ order }: { order: CompletedOrder }): ReactElement {
  const { t } = useTranslation('documents');
  const { fields } = useDocumentLanguage().texts;
  const { clientName, address } = useDraftValue('completionSnapshot');
  return (
    <FieldGroup
      title={fields.clientName}
      summary={joinValues(clientName, address)}
      names={[
        'completionSnapshot.clientName',
        'completionSnapshot.clientDocument',
        'completionSnapshot.address',
        'signatures',
      ]}
    >
      <TextField
        name="completionSnapshot.clientName"
        kind="name"
        label={t('correction.clientName')}
      />
      <TextField
        name="completionSnapshot.clientDocument"
        kind="taxId"
        label={fields.clientDocument}
        isOptional
      />
      <TextField name="completionSnapshot.address" label={fields.address} />
      {order.signatures.map(({ id }, index) => (
        <TextField
          key={id}
          name={`signatures.${index}.signerName`}
          kind="name"
          label={fields.signerName}
        />
      ))}
    </FieldGroup>
  );
}

export function ExecutionGroup(): ReactElement {
  const { t } = useTranslation('documents');
  const { locale, texts } = useDocumentLanguage();
  const { serviceNames, teamNames } = useDraftValue('completionSnapshot');
  const date = dateSchema.safeParse(useDraftValue('executionDate')).data;
  return (
    <FieldGroup
      title={t('correction.execution')}
      summary={joinValues(date ? formatDate(date, locale) : null, ...serviceNames, ...teamNames)}
      names={['executionDate', 'completionSnapshot.serviceNames', 'completionSnapshot.teamNames']}
    >
      <DateField name="executionDate" label={texts.fields.executionDate} />
      {serviceNames.map((_, index) => (
        <TextField
          key={index}
          name={`completionSnapshot.serviceNames.${index}`}
          label={t('correction.serviceName', { number: index + 1 })}
        />
      ))}
      {teamNames.map((_, index) => (
        <TextField
          key={index}
          name={`completionSnapshot.teamNames.${index}`}
          kind="name"
          label={t('correction.teamName', { number: index + 1 })}
        />
      ))}
    </FieldGroup>
  );
}

export function InstructionsGroup({
  isInitiallyExpanded,
}: {
  isInitiallyExpanded: boolean;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { fields } = useDocumentLanguage().texts;
  const instructions = useDraftValue('clientInstructions');
  return (
    <FieldGroup
      title={fields.clientInstructions}
      summary={instructions}
      names={['clientInstructions']}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <TextField
        name="clientInstructions"
        label={t('missing.items.clientInstructions')}
        multiline
      />
    </FieldGroup>
  );
}
