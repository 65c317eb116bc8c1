import type { ReactElement } from 'react';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { useRepeatProposal } from './useRepeatProposal';

/** Offers the previous visit at this address until the first product is recorded. */
export function RepeatVisitCard(): ReactElement | null {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const { order } = useExecution();
  const { openEditor } = useEditorActions();
  const proposal = useRepeatProposal();
  if (!proposal || order.productApplications.length > 0) return null;

  const contents = (['pests', 'products', 'equipment'] as const)
    .filter((kind) => proposal[kind].length > 0)
    .map((kind) => t(`repeat.${kind}`, { count: proposal[kind].length }));
  return (
    <Card style={styles.card}>
      <ListRow
        icon="history"
        title={t('repeat.action')}
        description={contents.join(', ')}
        onPress={() => openEditor('repeat')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { padding: 0, overflow: 'hidden', borderWidth: 2, borderColor: tones.primary.color },
}));
