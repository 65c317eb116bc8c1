import { type ReactElement, useEffect, useState } from 'react';

import { MAX_PHOTOS_PER_ORDER } from '@suindara/shared/schemas/limits';
import { buildMediaKey } from '@suindara/shared/schemas/media';
import { photoFieldsSchema } from '@suindara/shared/schemas/order-children';

import { useActionHandler } from '../../../hooks/useActionHandler';
import { useAppForm } from '../../../hooks/useAppForm';
import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useTranslation } from '../../../hooks/useTranslation';
import type { PhotoSource } from '../../../platform/images';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { FormSheet } from '../../common/form/FormSheet';
import { TextField } from '../../common/form/TextField';
import { useEditorActions, useEditorDraft } from '../editors/editor-context';
import { useDraftPersistence } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { useOrderWriter } from '../useOrderWriter';

export function NewPhotoSheet(): ReactElement {
  const { t } = useTranslation('execution');
  const showSnackbar = useSnackbar();
  const { links, photoPicker, random } = useServices();
  const { order } = useExecution();
  const { closeEditor } = useEditorActions();
  const { restoredValues, saveDraft } = useEditorDraft();
  const { saveRows } = useOrderWriter(order.id);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const form = useAppForm({
    schema: photoFieldsSchema,
    defaultValues: { caption: '' },
    onSubmit: () => pickPhotos('camera'),
  });
  useDraftPersistence(form);

  async function savePhotos(files: Uint8Array[]): Promise<void> {
    if (files.length === 0) return;
    const photos = files.map((bytes) => ({ rowId: random.createId(), bytes }));
    await saveRows(
      photos.map(({ rowId }) => ({ table: 'photos', rowId, fields: form.getValues() })),
      photos.map(({ rowId, bytes }) => ({ mediaKey: buildMediaKey('photos', rowId), bytes })),
    );
    closeEditor();
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    // Android may end the process while the picker is open; the draft leads back to this sheet.
    await saveDraft(form.getValues());
    const result = await photoPicker.pickPhotos(source, MAX_PHOTOS_PER_ORDER - order.photos.length);
    setIsCameraDenied(result === 'permissionDenied');
    if (result === 'permissionDenied') return;

    const { photos, unreadableCount, excessCount } = result;
    await savePhotos(photos);
    const problems = [
      unreadableCount > 0 && t('photos.unreadable', { count: unreadableCount }),
      excessCount > 0 && t('photos.excess', { count: excessCount, limit: MAX_PHOTOS_PER_ORDER }),
    ].filter(Boolean);
    if (problems.length > 0) showSnackbar(problems.join(' '), { isError: true });
  }

  const recoverPhotos = useActionHandler(async () =>
    savePhotos(await photoPicker.recoverPendingPhotos()),
  );
  useEffect(() => {
    if (restoredValues) recoverPhotos();
  }, [restoredValues, recoverPhotos]);

  return (
    <FormSheet
      form={form}
      title={t('photos.add')}
      submitLabel={t('photos.camera')}
      onClose={closeEditor}
      footer={
        <Button
          icon="image-multiple-outline"
          label={t('photos.gallery')}
          onPress={form.handleSubmit(() => pickPhotos('gallery'))}
        />
      }
    >
      {isCameraDenied && (
        <Banner
          tone="warning"
          message={t('photos.cameraDenied')}
          action={
            links.openSettings
              ? { label: t('photos.openSettings'), onPress: links.openSettings }
              : undefined
          }
        />
      )}
      <TextField control={form.control} name="caption" label={t('photos.caption')} isOptional />
    </FormSheet>
  );
}
