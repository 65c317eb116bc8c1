import type { ApiClient } from '@suindara/shared/api/client';
import { getLocalDate } from '@suindara/shared/formats/time-zone';
import type { SignInResponse } from '@suindara/shared/schemas/account';

import { buildLicenseExpiryDates, DEMO_COMPANIES, DEMO_TIME_ZONE } from './demo-companies';
import { DemoDevice } from './demo-device';
import { DEMO_MEMBERS, getDemoLogin, type MemberKey } from './demo-logins';
import { renderLogo, renderSignature } from './media/render-media';

export interface SeedOptions {
  api: ApiClient;
  signIn: (email: string) => Promise<SignInResponse>;
  now: Date;
}

/** Creates the company of `adminKey` and queues its settings on the returned device. */
export async function createDemoCompany(
  adminKey: MemberKey,
  { api, signIn, now }: SeedOptions,
): Promise<DemoDevice> {
  const { name: memberName, company: companyKey } = DEMO_MEMBERS[adminKey];
  const fields = DEMO_COMPANIES[companyKey];
  const { name, taxId, license, phone } = fields;
  const session = await signIn(getDemoLogin(adminKey).email);
  const sessionApi = api.createSessionApi(session.token);
  const { company, member } = await sessionApi.companies.createCompany({
    name,
    taxId,
    license,
    phone,
    memberName,
    timeZone: DEMO_TIME_ZONE,
  });

  const admin = new DemoDevice({ ...session, member }, sessionApi);
  const settings = {
    ...fields,
    ...buildLicenseExpiryDates(companyKey, getLocalDate(now, DEMO_TIME_ZONE)),
    repSignaturePath: admin.queueUpload('signatures', renderSignature(fields.representativeName)),
    ...(companyKey === 'main' && {
      techSignaturePath: admin.queueUpload('signatures', renderSignature(fields.techManagerName)),
      logoPath: admin.queueUpload('logos', renderLogo()),
    }),
  };
  admin.queueUpsert('companies', settings, company.id);
  return admin;
}

export async function inviteDemoMember(
  admin: DemoDevice,
  memberKey: MemberKey,
  { api, signIn }: SeedOptions,
): Promise<DemoDevice> {
  const { name: memberName, role, email } = getDemoLogin(memberKey);
  const [session, { code }] = await Promise.all([
    signIn(email),
    admin.api.invites.createInvite(role),
  ]);
  const sessionApi = api.createSessionApi(session.token);
  const { member } = await sessionApi.invites.redeemInvite({ code, memberName });
  return new DemoDevice({ ...session, member }, sessionApi);
}
