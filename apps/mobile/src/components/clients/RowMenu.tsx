import type { ReactElement } from 'react';

import { useConfirm } from '../../hooks/useConfirm';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionMenu, type MenuItem } from '../common/ActionMenu';

interface RowMenuProps {
  /** The name of what the items act on. */
  name: string;
  leadingItems?: MenuItem[];
  /** The question before `onDelete`; `confirmLabel` also labels the menu item. */
  deletePrompt: { title?: string; message: string; confirmLabel?: string };
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

/** Edit and a confirmed Delete, for a client and for each row of its page. */
export function RowMenu({
  name,
  leadingItems = [],
  deletePrompt,
  onEdit,
  onDelete,
}: RowMenuProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const confirm = useConfirm();
  const disabledReason = useReadOnlyReason();
  const prompt = {
    title: t('deleteTitle', { name }),
    confirmLabel: t('common:actions.delete'),
    isDestructive: true,
    ...deletePrompt,
  };

  async function confirmAndDelete(): Promise<void> {
    if (await confirm(prompt)) await onDelete();
  }

  return (
    <ActionMenu
      label={t('optionsFor', { name })}
      title={name}
      items={[
        ...leadingItems,
        {
          label: t('common:actions.edit'),
          icon: 'pencil-outline',
          disabledReason,
          onPress: onEdit,
        },
        {
          label: prompt.confirmLabel,
          icon: 'trash-can-outline',
          isDestructive: true,
          disabledReason,
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
