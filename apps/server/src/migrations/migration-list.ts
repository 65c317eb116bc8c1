import { CREATE_ACCOUNT_TABLES } from './001-accounts';

/** Applied in this order. A released migration never changes: append a new one. */
export const MIGRATIONS: { name: string; sql: string }[] = [
  { name: '001-accounts', sql: CREATE_ACCOUNT_TABLES },
];
