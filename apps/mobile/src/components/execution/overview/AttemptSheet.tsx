import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  VISIT_ATTEMPT_REASONS,
  visitAttemptFieldsSchema,
} from '@suindara/shared/schemas/visit-attempt';

import { useClock } from '../../../hooks/useClock';
import { useTranslation } from '../../../hooks/useTranslation';
import { i18n } from '../../../i18n/i18n';
import { ChoiceField } from '../../common/form/ChoiceField';
import { FormSheet } from '../../common/form/FormSheet';
import { TextField } from '../../common/form/TextField';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { useOrderWriter } from '../useOrderWriter';

const attemptFormSchema = visitAttemptFieldsSchema
  .pick({ reason: true, notes: true })
  .refine(({ reason, notes }) => reason !== 'other' || notes !== null, {
    path: ['notes'],
    error: () => i18n.t('execution:attempt.notesRequired'),
  });

export function AttemptSheet({ rowId }: EditorProps): ReactElement {
  const { t } = useTranslation('execution');
  const clock = useClock();
  const { order, selectTab } = useExecution();
  const { id, scheduledDate, scheduledTime } = order;
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(id);
  const form = useDraftForm({
    schema: attemptFormSchema,
    defaultValues: { notes: '' },
    async onSubmit(values) {
      const fields = {
        ...values,
        scheduledDate,
        scheduledTime,
        attemptedAt: clock.getNow().toISOString(),
      };
      await saveRows([{ table: 'visitAttempts', rowId, fields }]);
      selectTab('pests');
    },
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });

  return (
    <FormSheet
      form={form}
      title={t('attempt.action')}
      subtitle={t('attempt.hint')}
      onClose={closeEditor}
    >
      <ChoiceField
        control={control}
        name="reason"
        label={t('attempt.reason')}
        options={VISIT_ATTEMPT_REASONS.map((value) => ({
          value,
          label: t(`attempt.reasons.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="notes"
        label={t('attempt.notes')}
        multiline
        isOptional={reason !== 'other'}
      />
    </FormSheet>
  );
}
