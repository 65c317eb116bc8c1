import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the current screen is removed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  useUnloadWarning(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
