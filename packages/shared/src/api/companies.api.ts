import type { z } from 'zod';

import type { createCompanySchema, Membership, Subscription } from '../schemas/account';
import type { SendRequest } from './http';

export interface CompaniesApi {
  createCompany(body: z.input<typeof createCompanySchema>): Promise<Membership>;
  getSubscription(): Promise<Subscription>;
  /**
   * A short-lived link to a ZIP archive of every row and media file of the company. The archive can
   * exceed the app's memory, so the browser downloads it.
   */
  createExportLink(): Promise<{ url: string }>;
}

export function createCompaniesApi(sendRequest: SendRequest): CompaniesApi {
  return {
    createCompany: (data) => sendRequest({ method: 'POST', url: '/companies', data }),
    getSubscription: () => sendRequest({ url: '/companies/current/subscription' }),
    createExportLink: () => sendRequest({ method: 'POST', url: '/exports' }),
  };
}
