import { useActionHandler } from './useActionHandler';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function that calls `close`, after a confirmation while `hasUnsavedChanges` is true. */
export function useGuardedClose(hasUnsavedChanges: boolean, close: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return useActionHandler(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) close();
  });
}
