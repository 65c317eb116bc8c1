import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMediaKey } from '@suindara/shared/schemas/media';
import { type Photo, photoFieldsSchema } from '@suindara/shared/schemas/order-children';

import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { Form } from '../../common/form/Form';
import { TextField } from '../../common/form/TextField';
import { FullScreenDialog } from '../../common/FullScreenDialog';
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
  const { order } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const deleteEntry = useDeleteEntry();
  const form = useDraftForm({
    schema: photoFieldsSchema,
    defaultValues: { caption: photo.caption ?? '' },
    onSubmit: (fields) => saveRows([{ table: 'photos', rowId: photo.id, fields }]),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function deletePhoto(): Promise<void> {
    if (await deleteEntry('photos', photo.id, name)) closeEditor();
  }

  const captionForm = (
    <Form form={form}>
      {errors.root && <Banner tone="error" message={errors.root.message} />}
      <TextField control={form.control} name="caption" label={t('photos.caption')} isOptional />
      <ButtonRow>
        <Button
          tone="error"
          icon="trash-can-outline"
          label={t('common:actions.delete')}
          onPress={deletePhoto}
        />
        <Button
          variant="filled"
          icon="check"
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </Form>
  );

  return (
    <FullScreenDialog
      title={name}
      hasUnsavedChanges={isDirty}
      onClose={closeEditor}
      controls={captionForm}
    >
      <MediaImage mediaKey={buildMediaKey('photos', photo.id)} label={name} resizeMode="contain" />
    </FullScreenDialog>
  );
}
