import { z } from 'zod';

import { type Company, companyFieldsSchema, LOCALES } from './company';
import { emailSchema, requiredTextSchema } from './fields';
import { type Member, type Role, ROLES, type User } from './member';

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Omits the look-alike groups 0/O, 1/I/L, 2/Z, 5/S and 8/B. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

function createCodeSchema(format: string, pattern: RegExp): z.ZodType<string, string> {
  return requiredTextSchema
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.stringFormat(format, pattern));
}

export const requestCodeSchema = z.object({
  email: emailSchema,
  locale: z.enum(LOCALES).default('pt-BR'),
});

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: createCodeSchema('signInCode', new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

export const createCompanySchema = companyFieldsSchema
  .pick({ name: true, taxId: true, license: true, phone: true })
  .extend({
    /** Defaults to the local part of the user's e-mail address. */
    memberName: requiredTextSchema.optional(),
    timeZone: companyFieldsSchema.shape.timeZone.default('America/Sao_Paulo'),
    documentLocale: companyFieldsSchema.shape.documentLocale.default('pt-BR'),
  });
export type CreateCompanyRequest = z.infer<typeof createCompanySchema>;

export const redeemInviteSchema = z.object({
  code: createCodeSchema('inviteCode', new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`)),
  memberName: createCompanySchema.shape.memberName,
});

export const roleRequestSchema = z.object({ role: z.enum(ROLES) });

export const updateAccountSchema = z.object({ name: requiredTextSchema });

/** The last admin must either promote another member first or delete the company too. */
export const deleteAccountSchema = z.object({ deleteCompany: z.boolean().default(false) });

export interface Account {
  user: User;
  member: Member | null;
}

export interface SignInResponse extends Account {
  token: string;
}

export interface Membership {
  company: Company;
  member: Member;
}

export interface TeamMember extends Member {
  email: string;
}

export interface Invite {
  code: string;
  role: Role;
  expiresAt: string;
}

export interface Subscription extends Pick<
  Company,
  'subscriptionStatus' | 'trialEndsAt' | 'subscriptionExpiresAt'
> {
  /** The store page; null when the server has none configured. */
  subscriptionUrl: string | null;
}
