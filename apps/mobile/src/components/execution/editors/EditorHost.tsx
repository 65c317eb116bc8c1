import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';

import { useServices } from '../../../hooks/useServices';
import { ExecutionContext, useExecution } from '../execution-context';
import {
  type Editor,
  type EditorActions,
  EditorActionsContext,
  type EditorDraft,
  EditorDraftContext,
  useStoredDraft,
} from './editor-context';
import { EDITOR_DEFINITIONS } from './editor-definitions';

/** Renders the open editor of an order, and reopens the one that a stored draft belongs to. */
export function EditorHost({ children }: PropsWithChildren): ReactElement {
  const { order, selectTab } = useExecution();
  const navigation = useNavigation();
  const { random } = useServices();
  const [storedDraft, setStoredDraft] = useStoredDraft();
  const [editor, setEditor] = useState<Editor | null>(
    storedDraft?.orderId === order.id && !order.finishedAt ? storedDraft : null,
  );

  const showRestoredTab = useEffectEvent(() => {
    if (editor) selectTab(EDITOR_DEFINITIONS[editor.kind].tab);
  });
  useEffect(() => showRestoredTab(), []);

  // A failed draft write must not interrupt typing; the editor's own save reports storage errors.
  const storeDraft: typeof setStoredDraft = useCallback(
    (draft) => setStoredDraft(draft).catch(() => undefined),
    [setStoredDraft],
  );

  // Leaving the screen over an open editor is a confirmed discard. Any other unmount keeps the draft.
  useEffect(
    () => () => {
      if (editor && !navigation.isFocused()) void storeDraft(null);
    },
    [editor, navigation, storeDraft],
  );

  const actions = useMemo(
    (): EditorActions => ({
      openEditor: (kind, rowId = random.createId()) => setEditor({ kind, rowId }),
      closeEditor() {
        setEditor(null);
        void storeDraft(null);
      },
    }),
    [random, storeDraft],
  );

  // Memoized, because this component renders again at each draft write.
  const editorElement = useMemo(() => {
    if (!editor) return null;
    const { Component } = EDITOR_DEFINITIONS[editor.kind];
    const draft: EditorDraft = {
      restoredValues: editor.draftValues,
      saveDraft: (draftValues) => storeDraft({ ...editor, orderId: order.id, draftValues }),
    };
    return (
      <EditorDraftContext key={editor.rowId} value={draft}>
        <DeferredExecution>
          <Component rowId={editor.rowId} />
        </DeferredExecution>
      </EditorDraftContext>
    );
  }, [editor, order.id, storeDraft]);

  return (
    <EditorActionsContext value={actions}>
      {children}
      {editorElement}
    </EditorActionsContext>
  );
}

/** A save changes the order just before it closes the editor, which need not render that change. */
function DeferredExecution({ children }: PropsWithChildren): ReactElement {
  return <ExecutionContext value={useDeferredValue(useExecution())}>{children}</ExecutionContext>;
}
