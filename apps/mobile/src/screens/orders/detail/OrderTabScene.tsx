import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { ExecutionContext, useExecution } from '../../../components/execution/execution-context';

/** A hidden tab keeps the order as it last showed it, so that a save renders only the visible tab. */
export function OrderTabScene({ children }: PropsWithChildren): ReactElement {
  const execution = useExecution();
  const [displayedExecution, setDisplayedExecution] = useState(execution);
  if (useIsFocused() && displayedExecution !== execution) setDisplayedExecution(execution);
  return <ExecutionContext value={displayedExecution}>{children}</ExecutionContext>;
}
