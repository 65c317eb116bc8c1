import type { ReactElement } from 'react';

import { buildMediaKey } from '@suindara/shared/schemas/media';
import { type Photo, photoFieldsSchema } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { FormDialog } from '../../common/form/FormDialog';
import { TextField } from '../../common/form/TextField';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { MediaImage } from '../MediaImage';
import { useDeleteEntry } from '../useDeleteEntry';
import { useOrderWriter } from '../useOrderWriter';

/** One photo at full size, with its caption form and delete action. */
export function PhotoEditor({ rowId }: EditorProps): ReactElement | null {
  const { t } = useTranslation('execution');
  const { photos } = useExecution().order;
  const index = photos.findIndex(({ id }) => id === rowId);
  const photo = photos[index];
  return photo ? (
    <PhotoDialog photo={photo} name={t('photos.photo', { number: index + 1 })} />
  ) : null;
}

function PhotoDialog({ photo, name }: { photo: Photo; name: string }): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(photo.orderId);
  const deleteEntry = useDeleteEntry(photo.orderId);
  const form = useDraftForm({
    schema: photoFieldsSchema,
    defaultValues: { caption: photo.caption ?? '' },
    onSubmit: (fields) => saveRows([{ table: 'photos', rowId: photo.id, fields }]),
  });

  async function deletePhoto(): Promise<void> {
    if (await deleteEntry('photos', photo.id, name)) closeEditor();
  }

  return (
    <FormDialog
      form={form}
      title={name}
      fields={
        <TextField control={form.control} name="caption" label={t('photos.caption')} isOptional />
      }
      secondaryAction={{
        tone: 'error',
        icon: 'trash-can-outline',
        label: t('common:actions.delete'),
        onPress: deletePhoto,
      }}
      onClose={closeEditor}
    >
      <MediaImage mediaKey={buildMediaKey('photos', photo.id)} label={name} resizeMode="contain" />
    </FormDialog>
  );
}
