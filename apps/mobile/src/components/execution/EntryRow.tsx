import type { ReactElement, ReactNode } from 'react';

import type { ChildMetadata } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { useEditorActions } from './editors/editor-context';
import { useDeleteEntry } from './useDeleteEntry';

const TABLE_BY_KIND = { product: 'productApplications', equipment: 'equipmentInstalls' } as const;

interface EntryRowProps {
  kind: keyof typeof TABLE_BY_KIND;
  row: ChildMetadata;
  name: string;
  isEditable: boolean;
  children: ReactNode;
}

/** A recorded product or piece of equipment, which can be edited and deleted until completion. */
export function EntryRow({ kind, row, name, isEditable, children }: EntryRowProps): ReactElement {
  const { t } = useTranslation('execution');
  const { openEditor } = useEditorActions();
  const deleteEntry = useDeleteEntry(row.orderId);
  if (!isEditable) return <ListRow title={name}>{children}</ListRow>;
  return (
    <ListRow
      title={name}
      onPress={() => openEditor(kind, row.id)}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('deleteEntry.action', { name })}
          onPress={() => deleteEntry(TABLE_BY_KIND[kind], row.id, name)}
        />
      }
    >
      {children}
    </ListRow>
  );
}
