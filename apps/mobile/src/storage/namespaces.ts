export interface DatabaseOwner {
  userId: string;
  companyId: string;
}

export const ROOT_PREFIX = 'suindara/';

/** The id of the record in a collection that holds a single one. */
export const SINGLETON_ID = 'current';

/** The key prefix, and the directory, of everything that is stored for a user. */
export function getUserNamespace(userId: string): string {
  return ROOT_PREFIX + userId;
}

export function getDatabaseNamespace({ userId, companyId }: DatabaseOwner): string {
  return `${getUserNamespace(userId)}/${companyId}`;
}
