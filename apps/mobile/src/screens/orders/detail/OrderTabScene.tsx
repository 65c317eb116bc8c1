import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';

import { ExecutionContext, useExecution } from '../../../components/execution/execution-context';

interface OrderTabSceneProps {
  /** Mounts the content one render after the tab bar has answered the tap. */
  isDeferred: boolean;
  children: ReactNode;
}

/** A hidden tab keeps the order as it last showed it, so that a save renders only the visible tab. */
export function OrderTabScene({ isDeferred, children }: OrderTabSceneProps): ReactElement {
  const execution = useExecution();
  const isContentMounted = useDeferredValue(true, isDeferred ? false : undefined);
  const [displayedExecution, setDisplayedExecution] = useState(execution);
  if (useIsFocused() && displayedExecution !== execution) setDisplayedExecution(execution);
  return (
    <ExecutionContext value={displayedExecution}>{isContentMounted && children}</ExecutionContext>
  );
}
