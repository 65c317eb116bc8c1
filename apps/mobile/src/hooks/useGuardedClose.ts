import { useAsyncAction } from './useAsyncAction';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function that calls `close`, after a confirmation while `hasUnsavedChanges` is true. */
export function useGuardedClose(hasUnsavedChanges: boolean, close: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return useAsyncAction(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) close();
  }).run;
}
