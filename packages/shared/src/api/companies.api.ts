import type { z } from 'zod';

import type { createCompanySchema, Membership, Subscription } from '../schemas/account';
import { downloadBytes, type SendRequest } from './http';

export interface CompaniesApi {
  createCompany(body: z.input<typeof createCompanySchema>): Promise<Membership>;
  getSubscription(): Promise<Subscription>;
  /** A ZIP archive of every row and media file of the company. */
  downloadExport(): Promise<Uint8Array>;
}

export function createCompaniesApi(sendRequest: SendRequest): CompaniesApi {
  return {
    createCompany: (data) => sendRequest({ method: 'POST', url: '/companies', data }),
    getSubscription: () => sendRequest({ url: '/companies/current/subscription' }),
    downloadExport: () =>
      downloadBytes(sendRequest, { url: '/companies/current/export', timeout: 0 }),
  };
}
