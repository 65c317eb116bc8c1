import type { ReactElement } from 'react';

import { buildMediaKey } from '@suindara/shared/schemas/media';

import { useClock } from '../../../hooks/useClock';
import { useTranslation } from '../../../hooks/useTranslation';
import { SignaturePad } from '../../signature/SignaturePad';
import { type EditorProps, useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { type RowWrite, useOrderWriter } from '../useOrderWriter';

/** Collects the client's signature, which replaces an earlier one. */
export function ClientSignaturePad({ rowId }: EditorProps): ReactElement {
  const { t } = useTranslation('execution');
  const clock = useClock();
  const { id, signatures, previousVisit } = useExecution().order;
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(id);

  function saveSignature(signerName: string, bytes: Uint8Array): Promise<unknown> {
    const imagePath = buildMediaKey('signatures', rowId);
    const fields = { signerName, imagePath, signedAt: clock.getNow().toISOString() };
    const deletions = signatures.map((signature): RowWrite => ({
      table: 'signatures',
      rowId: signature.id,
      fields: null,
    }));
    return saveRows(
      [{ table: 'signatures', rowId, fields }, ...deletions],
      [{ mediaKey: imagePath, bytes }],
    );
  }

  return (
    <SignaturePad
      title={t('signature.title')}
      defaultSignerName={signatures.at(-1)?.signerName ?? previousVisit?.signerName}
      onSave={({ signerName, bytes }) => saveSignature(signerName, bytes)}
      onClose={closeEditor}
    />
  );
}
