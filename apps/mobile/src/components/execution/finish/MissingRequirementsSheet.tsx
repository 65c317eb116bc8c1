import type { ReactElement } from 'react';

import type { FinishRequirement } from '@suindara/shared/rules/finish-requirements';

import { useTranslation } from '../../../hooks/useTranslation';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { TAB_ICONS } from '../tab-icons';

export function MissingRequirementsSheet({
  requirements,
}: {
  requirements: FinishRequirement[];
}): ReactElement {
  const { t } = useTranslation('execution');
  const { stationEntries, selectTab } = useExecution();
  const { closeEditor } = useEditorActions();
  const tabsByRequirement = {
    productOrEquipment: stationEntries.length > 0 ? 'equipment' : 'products',
    clientSignature: 'signatures',
  } as const;

  return (
    <Sheet title={t('finish.missingTitle')} isPadded={false} onClose={closeEditor}>
      {requirements.map((requirement) => (
        <ListRow
          key={requirement}
          icon={TAB_ICONS[tabsByRequirement[requirement]]}
          tone="warning"
          title={t(`finish.requirements.${requirement}`)}
          onPress={() => {
            closeEditor();
            selectTab(tabsByRequirement[requirement]);
          }}
        />
      ))}
    </Sheet>
  );
}
