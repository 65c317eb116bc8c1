import type { SignInResponse } from '@suindara/shared/schemas/account';
import type { Member, User } from '@suindara/shared/schemas/member';

import type { AppServices } from '../platform/app-services';
import { JsonStore } from './json-store';
import { getUserNamespace, ROOT_PREFIX } from './namespaces';
import { accessStorage } from './storage-error';

export interface StoredSession {
  user: User;
  /** Null when the user must sign in again. */
  token: string | null;
  /** The membership whose data the device holds for the user. */
  member: Member | null;
}

type SessionServices = Pick<AppServices, 'keyValueStore' | 'fileStore' | 'tokenStore'>;

const USER_ID = 'user';
const MEMBER_ID = 'member';

/** Who is signed in, and which company's data the device holds for each user. */
export class SessionStorage {
  private readonly services: SessionServices;
  private readonly userStore: JsonStore<User>;

  constructor(services: SessionServices) {
    this.services = services;
    this.userStore = new JsonStore(services.keyValueStore, ROOT_PREFIX);
  }

  async readSession(): Promise<StoredSession | null> {
    const user = await this.userStore.readValue(USER_ID);
    if (!user) return null;
    const [token, member] = await Promise.all([
      accessStorage('read', 'token', () => this.services.tokenStore.getToken()),
      this.getMemberStore(user.id).readValue(MEMBER_ID),
    ]);
    return token || member ? { user, token, member } : null;
  }

  async writeSession({ user, token, member }: SignInResponse): Promise<void> {
    // No token is stored while the user changes, so a kill cannot pair one user with another's.
    await this.removeToken();
    await this.userStore.writeValue(USER_ID, user);
    if (member) await this.writeMember(user.id, member);
    await accessStorage('write', 'token', () => this.services.tokenStore.setToken(token));
  }

  /** A stored membership stays until its unsent work is sent and `eraseUserData` runs. */
  async writeMember(userId: string, member: Member): Promise<void> {
    const memberStore = this.getMemberStore(userId);
    if (await memberStore.readValue(MEMBER_ID)) return;
    // Data without a membership record is what an interrupted erase left behind.
    await this.eraseUserData(userId);
    await memberStore.writeValue(MEMBER_ID, member);
  }

  async eraseUserData(userId: string): Promise<void> {
    const { fileStore } = this.services;
    const memberStore = this.getMemberStore(userId);
    await memberStore.writeValue(MEMBER_ID, null);
    await memberStore.removeAllEntries();
    await accessStorage('write', 'media files', async () => {
      const files = await fileStore.listFiles(getUserNamespace(userId));
      await fileStore.removeFiles(files.map((file) => file.path));
    });
  }

  async removeSession(): Promise<void> {
    await this.removeToken();
    await this.userStore.writeValue(USER_ID, null);
  }

  private removeToken(): Promise<void> {
    return accessStorage('write', 'token', () => this.services.tokenStore.removeToken());
  }

  private getMemberStore(userId: string): JsonStore<Member> {
    return new JsonStore(this.services.keyValueStore, `${getUserNamespace(userId)}/`);
  }
}
