import type { ReactElement } from 'react';

import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { TAB_ICONS } from '../tab-icons';
import { TabEmptyState } from '../TabEmptyState';
import { TabScrollView } from '../TabScrollView';
import { useDeleteEntry } from '../useDeleteEntry';
import { SignatureCard } from './SignatureCard';

export function SignaturesTab(): ReactElement {
  const { t } = useTranslation('execution');
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const deleteEntry = useDeleteEntry(order.id);
  const isSigned = order.signatures.length > 0;
  const signButton = (
    <Button
      icon={TAB_ICONS.signatures}
      label={t(isSigned ? 'signature.replace' : 'signature.collect')}
      onPress={() => openEditor('signature')}
    />
  );

  return (
    <TabScrollView>
      {order.signatures.map((signature) => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          onDelete={
            isEditable ? (name) => deleteEntry('signatures', signature.id, name) : undefined
          }
        />
      ))}
      {isSigned ? (
        isEditable && signButton
      ) : (
        <TabEmptyState
          tab="signatures"
          title={t('signature.empty')}
          hint={t('signature.emptyHint')}
        >
          {signButton}
        </TabEmptyState>
      )}
    </TabScrollView>
  );
}
