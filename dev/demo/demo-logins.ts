import type { Role } from '@suindara/shared/schemas/member';

import { DEMO_COMPANIES } from './demo-companies';

export const DEMO_MEMBERS = {
  admin: { name: 'Marina Albuquerque', role: 'admin', company: 'main', mailbox: 'marina' },
  attendant: { name: 'Juliana Castro', role: 'attendant', company: 'main', mailbox: 'juliana' },
  technicianA: { name: 'Carlos Menezes', role: 'technician', company: 'main', mailbox: 'carlos' },
  technicianB: { name: 'Rafael Duarte', role: 'technician', company: 'main', mailbox: 'rafael' },
  secondAdmin: { name: 'Paulo Siqueira', role: 'admin', company: 'second', mailbox: 'paulo' },
} as const;
export type MemberKey = keyof typeof DEMO_MEMBERS;

export interface DemoLogin {
  key: MemberKey;
  name: string;
  role: Role;
  email: string;
  companyName: string;
}

export function getDemoLogin(key: MemberKey): DemoLogin {
  const { name, role, company, mailbox } = DEMO_MEMBERS[key];
  const email = `${mailbox}@example.com`;
  return { key, name, role, email, companyName: DEMO_COMPANIES[company].name };
}

export function listDemoLogins(): DemoLogin[] {
  return (Object.keys(DEMO_MEMBERS) as MemberKey[]).map(getDemoLogin);
}
