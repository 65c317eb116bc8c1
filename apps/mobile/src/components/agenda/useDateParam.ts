import { useEffect, useState } from 'react';

import { dateSchema } from '@suindara/shared/schemas/fields';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { runAfterPaint } from '../../platform/run-after-paint';

/** A route's date. Today is stored as no parameter, so that the screen follows it past midnight. */
export function useDateParam(param: string | undefined): [string, (date: string) => void] {
  const today = useToday();
  const { setParams } = useAppNavigation<'Agenda'>();
  const [pendingDate, setPendingDate] = useState<string | null>(null);

  // A new parameter renders every navigator and rewrites the URL, so the day is shown first.
  useEffect(() => {
    if (pendingDate === null) return;
    return runAfterPaint(() => {
      setParams({ date: pendingDate === today ? undefined : pendingDate, orderId: undefined });
      setPendingDate(null);
    });
  }, [pendingDate, setParams, today]);

  return [pendingDate ?? dateSchema.safeParse(param).data ?? today, setPendingDate];
}
