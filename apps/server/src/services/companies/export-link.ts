import { timingSafeEqual } from 'node:crypto';

import { AppError } from '../../errors/app-error';
import type { CompanyRecord } from '../../models/company.model';
import { type AccessPolicy, assertAccess } from '../access';
import type { Actor } from '../accounts/sessions';
import type { AppConfig, ServerDependencies } from '../dependencies';
import { MINUTE_MS } from '../durations';
import { computeHmac } from '../hmac';

export const EXPORT_POLICY: AccessPolicy = { permission: 'exportData' };
const EXPORT_LINK_LIFETIME_MS = 5 * MINUTE_MS;

function buildToken(config: AppConfig, memberId: string, expiryTime: string): string {
  const payload = `${memberId}.${expiryTime}`;
  return `${payload}.${computeHmac(config, `export:${payload}`)}`;
}

function isEqualToken(token: string, expectedToken: string): boolean {
  const [bytes, expectedBytes] = [Buffer.from(token), Buffer.from(expectedToken)];
  return bytes.length === expectedBytes.length && timingSafeEqual(bytes, expectedBytes);
}

/** A browser's download sends no Authorization header, so the URL carries a signed token. */
export function createExportUrl({ config, clock }: ServerDependencies, { member }: Actor): string {
  const expiryTime = String(clock.getNow().getTime() + EXPORT_LINK_LIFETIME_MS);
  return `${config.publicUrl}/exports/${buildToken(config, member.id, expiryTime)}`;
}

/** Returns the company of the member for whom `token` was issued, if they still may export it. */
export async function authorizeExport(
  { config, clock, database: { models } }: ServerDependencies,
  token: string,
): Promise<CompanyRecord> {
  const now = clock.getNow();
  const [memberId = '', expiryTime = ''] = token.split('.');
  const isValid =
    isEqualToken(token, buildToken(config, memberId, expiryTime)) &&
    Number(expiryTime) > now.getTime();
  const member = isValid ? (await models.members.findByPk(memberId))?.get() : undefined;
  const company = member && (await models.companies.findByPk(member.companyId))?.get();
  if (!member || !company) throw new AppError('not_found', 'the export link is invalid or expired');
  assertAccess({ member, company }, EXPORT_POLICY, now.toISOString());
  return company;
}
