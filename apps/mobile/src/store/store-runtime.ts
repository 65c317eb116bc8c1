import { ApiError } from '@suindara/shared/api/api-error';
import type { SessionApi } from '@suindara/shared/api/client';

import type { AppServices } from '../platform/app-services';
import { SessionStorage, type StoredSession } from '../storage/session-storage';
import type { EngineServices, SyncEngine } from '../sync/sync-engine';

export type DataServices = EngineServices & Pick<AppServices, 'tokenStore'>;

/** The thunks' extra argument: what a store needs besides its state, the token included. */
export class StoreRuntime {
  readonly services: DataServices;
  readonly sessionStorage: SessionStorage;
  session: StoredSession | null = null;
  engine: SyncEngine | null = null;
  isInForeground = true;

  constructor(services: DataServices) {
    this.services = services;
    this.sessionStorage = new SessionStorage(services);
  }

  requireEngine(): SyncEngine {
    if (!this.engine) throw new Error('engine is null: no local database is open');
    return this.engine;
  }

  requireSession(): StoredSession {
    if (!this.session) throw new ApiError('unauthenticated', 'no user is signed in');
    return this.session;
  }

  getSessionApi(): SessionApi {
    return (
      this.engine?.context.api ?? this.services.api.createSessionApi(this.session?.token ?? '')
    );
  }
}
