import { createContext, use } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useStoredValue } from '../../../hooks/useStoredValue';

export type EditorKind =
  | 'attempt'
  | 'equipment'
  | 'finish'
  | 'newPhoto'
  | 'newStations'
  | 'photo'
  | 'product'
  | 'repeat'
  | 'signature'
  | 'station'
  | 'warranty';

export interface EditorProps {
  /** The row to edit, or the id for a new one. A restored draft therefore never saves twice. */
  rowId: string;
}

/** A sheet or dialog that edits part of an order. At most one is open. */
export interface Editor extends EditorProps {
  kind: EditorKind;
  /** Unsaved input from an earlier run of the app. */
  draftValues?: FieldValues;
}

export interface EditorActions {
  openEditor: (kind: EditorKind, rowId?: string) => void;
  /** Also removes the stored draft. */
  closeEditor: () => void;
}

export interface EditorDraft {
  restoredValues: FieldValues | undefined;
  saveDraft: (values: FieldValues) => Promise<void>;
}

export const EditorActionsContext = createContext<EditorActions | null>(null);
export const EditorDraftContext = createContext<EditorDraft | null>(null);

export function useEditorActions(): EditorActions {
  const actions = use(EditorActionsContext);
  if (!actions) throw new Error('useEditorActions was called outside EditorHost');
  return actions;
}

export function useEditorDraft(): EditorDraft {
  const draft = use(EditorDraftContext);
  if (!draft) throw new Error('useEditorDraft was called outside an open editor');
  return draft;
}

type StoredDraft = Editor & { orderId: string };

export function useStoredDraft(): ReturnType<typeof useStoredValue<StoredDraft>> {
  return useStoredValue<StoredDraft>('editorDraft');
}
