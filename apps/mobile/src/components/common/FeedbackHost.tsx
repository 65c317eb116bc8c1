import { type ReactElement, use, useEffect, useId } from 'react';

import { FeedbackStateContext, useFeedbackActions } from '../../providers/FeedbackProvider';
import { ConfirmDialog } from './ConfirmDialog';
import { Snackbar } from './Snackbar';

/**
 * Renders the current snackbar and confirmation. The app root and every modal mount one, because
 * a modal covers the root, and iOS presents a second modal only from inside the first.
 */
export function FeedbackHost(): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useFeedbackActions();
  const { snackbar, confirmation, activeHostId } = use(FeedbackStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (hostId !== activeHostId) return null;
  return (
    <>
      {snackbar && <Snackbar key={snackbar.id} {...snackbar} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
