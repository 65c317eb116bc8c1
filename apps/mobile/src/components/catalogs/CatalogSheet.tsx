import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { type AppForm, useAppForm } from '../../hooks/useAppForm';
import { useConfirm } from '../../hooks/useConfirm';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { FormSheet } from '../common/form/FormSheet';
import type { CatalogEditorProps, CatalogTable } from './catalog-types';
import { CatalogNameField } from './CatalogNameField';

interface CatalogSheetProps<
  Input extends FieldValues,
  Output,
> extends CatalogEditorProps<CatalogTable> {
  table: CatalogTable;
  subtitle?: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The fields after the name. */
  children: (form: AppForm<Input, Output>) => ReactNode;
}

/** Creates, edits or deletes one catalog row. */
export function CatalogSheet<Input extends FieldValues, Output extends FieldValues>({
  table,
  row,
  subtitle,
  schema,
  defaultValues,
  onClose,
  children,
}: CatalogSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation(['catalogs', 'common']);
  const { saveRow, deleteRow } = useRowWriter(table);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const readOnlyReason = useReadOnlyReason();
  const form = useAppForm({
    schema,
    defaultValues,
    async onSubmit(payload) {
      await saveRow(row?.id, payload);
      onClose();
      showSnackbar(t('common:saved'));
    },
  });

  async function confirmDeletion({ id, name }: { id: string; name: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRow(id);
    onClose();
    showSnackbar(t('deleted', { name }));
  }

  return (
    <FormSheet
      form={form}
      title={t(`${table}.${row ? 'edit' : 'add'}`)}
      subtitle={subtitle}
      disabledReason={readOnlyReason}
      onClose={onClose}
    >
      <CatalogNameField table={table} rowId={row?.id} />
      {children(form)}
      {row && !readOnlyReason && (
        <Button
          variant="text"
          tone="error"
          icon="trash-can-outline"
          label={t(`${table}.delete`)}
          onPress={() => confirmDeletion(row)}
        />
      )}
    </FormSheet>
  );
}
