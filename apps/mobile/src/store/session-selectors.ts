import { createSelector } from '@reduxjs/toolkit';

import type { Company } from '@suindara/shared/schemas/company';
import type { Member } from '@suindara/shared/schemas/member';

import { requireCompany, type WorkingSet } from '../sync/view/working-set';
import type { RootState } from './app-store';
import type { SessionState } from './session-slice';

export interface Session extends Pick<SessionState, 'user' | 'wasRemoved' | 'storageErrorCode'> {
  /** `firstSync` lasts until the first page of the company's data is on the device. */
  status: Exclude<SessionState['status'], 'open'> | 'firstSync' | 'ready';
  /** The user must sign in again before anything syncs. The stored data stays usable. */
  isExpired: boolean;
}

export const selectSession = createSelector(
  [
    (state: RootState) => state.session,
    (state: RootState) => (state.workingSet?.company ? 'ready' : 'firstSync'),
    (state: RootState) => state.sync.errorCode === 'unauthenticated',
  ],
  ({ status, hasToken, ...session }, openStatus, isTokenRefused): Session => ({
    ...session,
    status: status === 'open' ? openStatus : status,
    isExpired: status === 'open' && (isTokenRefused || !hasToken),
  }),
);

/** This selector and those built on it serve the screens of a session whose status is `ready`. */
export function selectWorkingSet({ workingSet }: RootState): WorkingSet {
  if (!workingSet) throw new Error('workingSet is null: no local database is open');
  return workingSet;
}

export function selectCompany(state: RootState): Company {
  return requireCompany(selectWorkingSet(state));
}

export function selectMember(state: RootState): Member {
  return selectWorkingSet(state).member;
}
