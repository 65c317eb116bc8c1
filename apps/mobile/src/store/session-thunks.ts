import type { z } from 'zod';

import type { SessionApi } from '@suindara/shared/api/client';
import type {
  createCompanySchema,
  redeemInviteSchema,
  SignInResponse,
} from '@suindara/shared/schemas/account';

import { subscribeToMessages } from '../storage/instance-messages';
import { erasePulledRows } from '../storage/pulled-rows';
import { reloadQueue } from '../sync/queue';
import type { AppThunk } from './app-store';
import {
  closeSession,
  enterCompany,
  refreshMembership,
  reopenSession,
  runSessionTask,
} from './session-lifecycle';
import { selectSyncStatus } from './sync-status';

/** Opens the stored session. A failure becomes the status `storageError`. */
export function restoreSession(): AppThunk {
  return async (dispatch) => {
    await dispatch(reopenSession());
    void dispatch(refreshMembership());
  };
}

/** Opens the stored session and follows the other tabs' sign-ins, until the result is called. */
export function startSession(): AppThunk<() => Promise<void>> {
  return (dispatch, _getState, runtime) => {
    const unsubscribe = subscribeToMessages(runtime.services.instances, ({ type }) => {
      if (type !== 'session') return;
      // The sender holds the session lock and may be erasing, so writes must stop before the wait.
      void runtime.engine?.close();
      void dispatch(restoreSession());
    });
    void dispatch(restoreSession());
    return () => {
      unsubscribe();
      return dispatch(runSessionTask(() => dispatch(closeSession())));
    };
  };
}

/** A user whose session expired keeps their stored data, whoever signs in here. */
export function completeSignIn(response: SignInResponse): AppThunk {
  return (dispatch, _getState, { sessionStorage }) =>
    dispatch(reopenSession(() => sessionStorage.writeSession(response)));
}

export function createCompany(body: z.input<typeof createCompanySchema>): AppThunk {
  return enterCompany((api) => api.companies.createCompany(body));
}

export function joinCompany(body: z.input<typeof redeemInviteSchema>): AppThunk {
  return enterCompany((api) => api.invites.redeemInvite(body));
}

/** Erases the user's data. Resolves with false, and changes nothing, when unsent work blocks it. */
export function signOut({ discardUnsentWork = false } = {}): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, runtime) => {
    const { engine, session, sessionStorage } = runtime;
    if (!discardUnsentWork) {
      // Unreadable storage may hold unsent work.
      if (getState().session.status === 'storageError') return false;
      const database = engine?.context.database;
      await database?.runExclusive('queue', () => reloadQueue(database));
      if (selectSyncStatus(getState()).unsentCount > 0) return false;
    }
    const api = runtime.getSessionApi();
    await dispatch(
      reopenSession(async () => {
        if (session) await sessionStorage.eraseUserData(session.user.id);
        await sessionStorage.removeSession();
      }),
    );
    // Offline, the token is left to expire on the server: the device no longer has it.
    if (session?.token) void Promise.allSettled([api.account.signOut()]);
    return true;
  };
}

/** Recovers from unreadable confirmed rows by pulling them again. The queue and its files stay. */
export function redownloadData(): AppThunk {
  return async (dispatch, _getState, { services, session }) => {
    const owner = session?.member && {
      userId: session.user.id,
      companyId: session.member.companyId,
    };
    await dispatch(
      reopenSession(owner ? () => erasePulledRows(services.keyValueStore, owner) : undefined),
    );
  };
}

export function getSessionApi(): AppThunk<SessionApi> {
  return (_dispatch, _getState, runtime) => runtime.getSessionApi();
}
