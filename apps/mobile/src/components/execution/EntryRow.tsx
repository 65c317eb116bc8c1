import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { useEditorActions } from './editors/editor-context';
import { useExecution } from './execution-context';
import { useDeleteEntry } from './useDeleteEntry';

const TABLE_BY_KIND = { product: 'productApplications', equipment: 'equipmentInstalls' } as const;

interface EntryRowProps {
  kind: keyof typeof TABLE_BY_KIND;
  rowId: string;
  name: string;
  children: ReactNode;
}

/** A recorded product or piece of equipment, which can be edited and deleted until completion. */
export function EntryRow({ kind, rowId, name, children }: EntryRowProps): ReactElement {
  const { t } = useTranslation('execution');
  const { isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const deleteEntry = useDeleteEntry();
  if (!isEditable) return <ListRow title={name}>{children}</ListRow>;
  return (
    <ListRow
      title={name}
      onPress={() => openEditor(kind, rowId)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('deleteEntry.action', { name })}
          onPress={() => deleteEntry(TABLE_BY_KIND[kind], rowId, name)}
        />
      }
    >
      {children}
    </ListRow>
  );
}
