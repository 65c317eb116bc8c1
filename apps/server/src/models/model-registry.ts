import type { Sequelize } from 'sequelize';

import { type CompanyModel, defineCompanyModel } from './company.model';
import { defineInviteModel, type InviteModel } from './invite.model';
import { defineMemberModel, type MemberModel } from './member.model';
import { defineSessionModel, type SessionModel } from './session.model';
import { defineSignInCodeModel, type SignInCodeModel } from './sign-in-code.model';
import { defineSyncBookkeepingModels, type SyncBookkeepingModels } from './sync-bookkeeping.model';
import { defineSyncedModels, type SyncedModels } from './synced-tables.model';
import { defineUserModel, type UserModel } from './user.model';

/** Models by table name. */
export interface Models extends SyncedModels, SyncBookkeepingModels {
  users: UserModel;
  signInCodes: SignInCodeModel;
  sessions: SessionModel;
  companies: CompanyModel;
  members: MemberModel;
  invites: InviteModel;
}

export function defineModels(sequelize: Sequelize): Models {
  return {
    users: defineUserModel(sequelize),
    signInCodes: defineSignInCodeModel(sequelize),
    sessions: defineSessionModel(sequelize),
    companies: defineCompanyModel(sequelize),
    members: defineMemberModel(sequelize),
    invites: defineInviteModel(sequelize),
    ...defineSyncedModels(sequelize),
    ...defineSyncBookkeepingModels(sequelize),
  };
}
