import { COMPANY_HEADER } from '../schemas/protocol';
import { type AccountApi, createAccountApi } from './account.api';
import { type AuthApi, createAuthApi } from './auth.api';
import { type ClientsApi, createClientsApi } from './clients.api';
import { type CompaniesApi, createCompaniesApi } from './companies.api';
import { createDocumentsApi, type DocumentsApi } from './documents.api';
import { createRequestSender, type HttpOptions, type SendRequest } from './http';
import { createInvitesApi, type InvitesApi } from './invites.api';
import { createMediaApi, type MediaApi } from './media.api';
import { createMembersApi, type MembersApi } from './members.api';
import { createSyncApi, type SyncApi } from './sync.api';

export interface SessionApi {
  account: AccountApi;
  clients: ClientsApi;
  companies: CompaniesApi;
  documents: DocumentsApi;
  invites: InvitesApi;
  media: MediaApi;
  members: MembersApi;
  sync: SyncApi;
}

export interface ApiClient {
  auth: AuthApi;
  /**
   * Binds the token and the company up front, so that a queue is never sent under another user's
   * session or to another company. Without `companyId`, requests act in the user's current one.
   */
  createSessionApi(token: string, companyId?: string): SessionApi;
}

export function createApiClient(options: HttpOptions): ApiClient {
  const sendRequest = createRequestSender(options);
  return {
    auth: createAuthApi(sendRequest),
    createSessionApi(token, companyId) {
      const sendSessionRequest: SendRequest = (config) =>
        sendRequest({
          ...config,
          headers: {
            ...(config.headers as object),
            Authorization: `Bearer ${token}`,
            [COMPANY_HEADER]: companyId,
          },
        });
      return {
        account: createAccountApi(sendSessionRequest),
        clients: createClientsApi(sendSessionRequest),
        companies: createCompaniesApi(sendSessionRequest),
        documents: createDocumentsApi(sendSessionRequest),
        invites: createInvitesApi(sendSessionRequest),
        media: createMediaApi(sendSessionRequest),
        members: createMembersApi(sendSessionRequest),
        sync: createSyncApi(sendSessionRequest),
      };
    },
  };
}
