import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useDeferredValue, useState } from 'react';

import { TabPanel } from '../../../components/common/TabPanel';
import { ExecutionContext, useExecution } from '../../../components/execution/execution-context';

/**
 * A tab's content mounts one render after the tab bar has answered the tap. A hidden tab keeps
 * the order as it last showed it, so that a save renders only the visible tab.
 */
export function OrderTabScene({ children }: PropsWithChildren): ReactElement {
  const execution = useExecution();
  const isContentMounted = useDeferredValue(true, false);
  const [displayedExecution, setDisplayedExecution] = useState(execution);
  if (useIsFocused() && displayedExecution !== execution) setDisplayedExecution(execution);
  return (
    <ExecutionContext value={displayedExecution}>
      <TabPanel>{isContentMounted && children}</TabPanel>
    </ExecutionContext>
  );
}
