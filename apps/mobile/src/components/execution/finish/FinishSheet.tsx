import type { ReactElement } from 'react';

import {
  buildDefaultInstructions,
  listOrderServices,
} from '@suindara/shared/rules/completion-snapshot';
import { buildFinishPayload } from '@suindara/shared/rules/finish-payload';
import { listMissingFinishRequirements } from '@suindara/shared/rules/finish-requirements';
import { executionFieldsSchema } from '@suindara/shared/schemas/service-order';

import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useClock } from '../../../hooks/useClock';
import { useCompany } from '../../../hooks/useCompany';
import { useConfirm } from '../../../hooks/useConfirm';
import { useRowReader } from '../../../hooks/useRowReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { FormSheet } from '../../common/form/FormSheet';
import { TextField } from '../../common/form/TextField';
import { useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { useOrderWriter } from '../useOrderWriter';
import { FinishSummary } from './FinishSummary';
import { MissingRequirementsSheet } from './MissingRequirementsSheet';

const finishFormSchema = executionFieldsSchema.pick({
  clientInstructions: true,
  technicianNotes: true,
});

/** Lists what Finish still requires, or shows the summary to confirm. */
export function FinishSheet(): ReactElement {
  const requirements = listMissingFinishRequirements(useExecution().order);
  return requirements.length > 0 ? (
    <MissingRequirementsSheet requirements={requirements} />
  ) : (
    <FinishForm />
  );
}

function FinishForm(): ReactElement {
  const { t } = useTranslation('execution');
  const { navigate } = useAppNavigation();
  const clock = useClock();
  const company = useCompany();
  const confirm = useConfirm();
  const rows = useRowReader();
  const { order, selectTab } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveExecutionFields } = useOrderWriter(order.id);
  const services = listOrderServices(order, rows);
  const lacksPests =
    order.orderPests.length === 0 && services.some(({ category }) => category === 'pest_control');

  function confirmWithoutPests(): Promise<boolean> {
    return confirm({
      title: t('finish.noPestsTitle'),
      message: t('finish.noPestsMessage'),
      confirmLabel: t('finish.withoutPests'),
      cancelLabel: t('finish.markPests'),
    });
  }

  const form = useDraftForm({
    schema: finishFormSchema,
    defaultValues: {
      clientInstructions: order.clientInstructions ?? buildDefaultInstructions(services) ?? '',
      technicianNotes: order.technicianNotes ?? '',
    },
    async onSubmit(texts) {
      if (lacksPests && !(await confirmWithoutPests())) {
        await saveExecutionFields(texts);
        selectTab('pests');
        return;
      }
      const finishedAt = clock.getNow().toISOString();
      await saveExecutionFields({
        ...buildFinishPayload(order, company, rows, finishedAt),
        ...texts,
      });
      navigate('Documents', { orderId: order.id });
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('finish.title')}
      subtitle={t('finish.finalNotice')}
      submitLabel={t('finish.confirm')}
      submitTone="success"
      onClose={closeEditor}
    >
      <FinishSummary />
      <TextField
        control={control}
        name="clientInstructions"
        label={t('finish.clientInstructions')}
        multiline
      />
      <TextField
        control={control}
        name="technicianNotes"
        label={t('finish.technicianNotes')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
