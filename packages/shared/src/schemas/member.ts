export const ROLES = ['admin', 'attendant', 'technician'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  companyId: string;
  /** Null once the user has deleted their account. */
  userId: string | null;
  name: string;
  role: Role;
  active: boolean;
  removedAt: string | null;
  updatedAt: string;
}

export interface User {
  id: string;
  email: string;
}
