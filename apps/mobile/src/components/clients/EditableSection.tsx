import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface EditableSectionProps {
  title: string;
  /** The accessible name of the Add button. */
  addLabel: string;
  /** Shown in place of the rows when there are none. */
  emptyHint?: string;
  onAdd: () => void;
  children: ReactNode[];
}

/** A titled group of ListRow children with an Add button. */
export function EditableSection({
  title,
  addLabel,
  emptyHint,
  onAdd,
  children,
}: EditableSectionProps): ReactElement {
  const { t } = useTranslation('common');
  const isEmpty = children.length === 0;
  return (
    <Section
      title={title}
      description={isEmpty ? emptyHint : undefined}
      action={
        <Button
          variant="text"
          icon="plus"
          label={t('actions.add')}
          aria-label={addLabel}
          onPress={onAdd}
        />
      }
    >
      {!isEmpty && <RowGroup>{children}</RowGroup>}
    </Section>
  );
}
