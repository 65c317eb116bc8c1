import type { Account, SignInResponse } from '@suindara/shared/schemas/account';

import { saveMember, withActorLock } from '../companies/members';
import type { ServerDependencies } from '../dependencies';
import { type Actor, authenticateToken, createSession, type Session } from './sessions';

export function getAccount({ user, actor }: Session): Account {
  return { user, member: actor?.member.active ? actor.member : null };
}

/** Opens a session for a verified `email`, and creates its user on the first sign-in. */
export async function signInUser(
  dependencies: ServerDependencies,
  email: string,
): Promise<SignInResponse> {
  const [user] = await dependencies.database.models.users.findCreateFind({ where: { email } });
  const token = await createSession(dependencies, user.get().id);
  return { token, ...getAccount(await authenticateToken(dependencies, token, null)) };
}

export function renameAccount(
  dependencies: ServerDependencies,
  actor: Actor,
  name: string,
): Promise<Account> {
  return withActorLock(dependencies, actor, {}, async (lock, member) => ({
    user: actor.user,
    member: await saveMember(dependencies, lock, { ...member, name }),
  }));
}
