import { hasPermission, type Permission } from '@suindara/shared/rules/permissions';

import { selectMember } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

export function usePermission(permission: Permission): boolean {
  return useAppSelector((state) => hasPermission(selectMember(state).role, permission));
}
