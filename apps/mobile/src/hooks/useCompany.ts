import type { Company } from '@suindara/shared/schemas/company';

import { selectCompany } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

export function useCompany(): Company {
  return useAppSelector(selectCompany);
}
