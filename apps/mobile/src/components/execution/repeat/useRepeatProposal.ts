import {
  buildRepeatProposal,
  type RepeatProposal,
} from '@suindara/shared/rules/execution/repeat-visit';

import { useRowReader } from '../../../hooks/useRowReader';
import { useExecution } from '../execution-context';

export function useRepeatProposal(): RepeatProposal | null {
  const { order, usageDefaults } = useExecution();
  return buildRepeatProposal(order, useRowReader(), usageDefaults);
}
