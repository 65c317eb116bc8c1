import {
  buildRepeatProposal,
  type RepeatProposal,
} from '@suindara/shared/rules/execution/repeat-visit';

import { useRowReader } from '../../../hooks/useRowReader';
import { useExecution } from '../execution-context';
import { useUsageDefaults } from '../useUsageDefaults';

export function useRepeatProposal(): RepeatProposal | null {
  const { order } = useExecution();
  const rows = useRowReader();
  const usageDefaults = useUsageDefaults();
  return usageDefaults.isLoading ? null : buildRepeatProposal(order, rows, usageDefaults);
}
