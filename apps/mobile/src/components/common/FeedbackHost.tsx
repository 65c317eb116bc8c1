import {
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useId,
  useReducer,
} from 'react';

import { FeedbackStateContext, useFeedbackActions } from '../../providers/FeedbackProvider';
import { SnackbarOffsetContext } from './BottomBar';
import { ConfirmDialog } from './ConfirmDialog';
import { Snackbar } from './Snackbar';

/**
 * Renders the current snackbar and confirmation over `children`. The app root and every modal mount
 * one, because a modal covers the root, and iOS presents a second modal only from inside the first.
 */
export function FeedbackHost({ children }: PropsWithChildren): ReactElement {
  const hostId = useId();
  const { registerHost } = useFeedbackActions();
  const { snackbar, confirmation, activeHostId } = use(FeedbackStateContext);

  const [snackbarOffset, addOffset] = useReducer((sum: number, height: number) => sum + height, 0);
  const isActive = hostId === activeHostId;
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return (
    <SnackbarOffsetContext value={addOffset}>
      {children}
      {isActive && snackbar && <Snackbar key={snackbar.id} {...snackbar} offset={snackbarOffset} />}
      {isActive && confirmation && <ConfirmDialog {...confirmation} />}
    </SnackbarOffsetContext>
  );
}
