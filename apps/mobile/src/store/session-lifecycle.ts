import { hasErrorCode } from '@suindara/shared/api/api-error';
import type { SessionApi } from '@suindara/shared/api/client';
import type { Member } from '@suindara/shared/schemas/member';

import { publishMessage } from '../storage/instance-messages';
import { migrateStorage } from '../storage/migrations';
import { StorageError } from '../storage/storage-error';
import { SyncEngine } from '../sync/sync-engine';
import type { AppThunk } from './app-store';
import { sessionChanged, sessionClosed } from './session-slice';
import { syncStateChanged } from './sync-slice';
import { workingSetChanged } from './working-set-slice';

/** Keeps a tab from reading one user's record and another user's token during a sign-in. */
const SESSION_LOCK = 'suindara/session';

/** Replaces the screens with an error, because unreadable data must never look like no data. */
export function reportStorageError(error: unknown): AppThunk<void> {
  return (dispatch) => {
    const storageErrorCode = error instanceof StorageError ? error.code : 'storage_unreadable';
    dispatch(sessionChanged({ status: 'storageError', storageErrorCode }));
  };
}

export function closeSession(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { engine } = runtime;
    runtime.engine = null;
    runtime.session = null;
    dispatch(sessionClosed());
    await engine?.close();
  };
}

function startEngine(engine: SyncEngine, userId: string): AppThunk<void> {
  return (dispatch, getState, runtime) => {
    runtime.engine = engine;
    engine.setForeground(runtime.isInForeground);
    engine.start({
      onWorkingSetChange: (workingSet) => dispatch(workingSetChanged(workingSet)),
      onReadError: (error) => dispatch(reportStorageError(error)),
      onStateChange(state) {
        const previousErrorCode = getState().sync.errorCode;
        dispatch(syncStateChanged(state));
        if (state.errorCode === 'member_removed' && previousErrorCode !== state.errorCode) {
          dispatch(leaveCompany(userId)).catch((error) => dispatch(reportStorageError(error)));
        }
      },
    });
  };
}

function openStoredSession(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    try {
      await migrateStorage(runtime.services.keyValueStore);
      runtime.session = await runtime.sessionStorage.readSession();
      const { user = null, token = null, member = null } = runtime.session ?? {};
      dispatch(sessionChanged({ user, hasToken: token !== null }));
      if (user && member) {
        const owner = { userId: user.id, companyId: member.companyId };
        const engine = await SyncEngine.open(runtime.services, {
          ...owner,
          member,
          token: token ?? '',
        });
        dispatch(startEngine(engine, user.id));
        dispatch(sessionChanged({ status: 'open' }));
      } else {
        dispatch(sessionChanged({ status: user ? 'noCompany' : 'signedOut' }));
      }
    } catch (error) {
      dispatch(reportStorageError(error));
    }
  };
}

export function runSessionTask(task: () => Promise<void>): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.instances.runExclusive(SESSION_LOCK, task);
}

/** Closes the local database, runs `changeStorage`, and opens whatever session is stored then. */
export function reopenSession(changeStorage?: () => Promise<void>): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      runSessionTask(async () => {
        await dispatch(closeSession());
        try {
          if (!changeStorage) return;
          // The other tabs close their databases now, and reopen when the lock is released.
          publishMessage(services.instances, { type: 'session' });
          await changeStorage();
        } finally {
          await dispatch(openStoredSession());
        }
      }),
    );
}

/** For a user without a company: sends a request, and opens the membership that it returns. */
export function enterCompany(
  requestMember: (api: SessionApi) => Promise<{ member: Member | null }>,
): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const { sessionStorage } = runtime;
    const session = runtime.requireSession();
    try {
      const { member } = await requestMember(runtime.getSessionApi());
      if (!member || runtime.session !== session) return;
      await dispatch(reopenSession(() => sessionStorage.writeMember(session.user.id, member)));
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && runtime.session === session) {
        await dispatch(reopenSession(() => sessionStorage.removeSession()));
      }
      throw error;
    }
  };
}

/** The user may have joined a company on another device, or in a request whose response was lost. */
export function refreshMembership(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().session.status !== 'noCompany') return;
    // Company Setup stays usable when this request fails.
    await Promise.allSettled([dispatch(enterCompany((api) => api.account.getAccount()))]);
  };
}

function leaveCompany(userId: string): AppThunk {
  return async (dispatch, _getState, { sessionStorage }) => {
    await dispatch(reopenSession(() => sessionStorage.eraseUserData(userId)));
    dispatch(sessionChanged({ wasRemoved: true }));
    await dispatch(refreshMembership());
  };
}
