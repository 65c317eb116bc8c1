import type { RowLookup } from '@suindara/shared/rules/row-set';

import { selectRowReader } from '../store/row-selectors';
import { useAppSelector } from './useAppSelector';

/** Looks up any row except an order. The reference changes whenever one of those rows does. */
export function useRowReader(): RowLookup {
  return useAppSelector(selectRowReader);
}
