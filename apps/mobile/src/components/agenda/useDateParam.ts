import { useCallback } from 'react';

import { dateSchema } from '@suindara/shared/schemas/fields';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';

/** A route's date. Today is stored as no parameter, so that the screen follows it past midnight. */
export function useDateParam(param: string | undefined): [string, (date: string) => void] {
  const today = useToday();
  const { setParams } = useAppNavigation<'Agenda'>();
  const setDate = useCallback(
    (date: string) => setParams({ date: date === today ? undefined : date, orderId: undefined }),
    [setParams, today],
  );
  return [dateSchema.safeParse(param).data ?? today, setDate];
}
