import { CREATE_ACCOUNT_TABLES } from './001-accounts';
import { CREATE_SYNCED_TABLES } from './002-synced-tables';

/** Applied in this order. A released migration never changes: append a new one. */
export const MIGRATIONS: { name: string; sql: string }[] = [
  { name: '001-accounts', sql: CREATE_ACCOUNT_TABLES },
  { name: '002-synced-tables', sql: CREATE_SYNCED_TABLES },
];
