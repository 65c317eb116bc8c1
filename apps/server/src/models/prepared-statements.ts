import { hash } from 'node:crypto';

import pg from 'pg';

const PREPARED_MARKER = '/* prepared */';

/**
 * Makes each connection parse and plan `sql` once. PostgreSQL keeps the plan until the next ANALYZE,
 * so mark only statements that have few variants and read the same index at any table size.
 */
export function markAsPrepared(sql: string): string {
  return `${PREPARED_MARKER} ${sql}`;
}

/** pg prepares the statements that have a name, which Sequelize has no option to pass. */
class PreparingClient extends pg.Client {
  // `never` satisfies every overload of the base method.
  override query(query: unknown, ...otherArguments: unknown[]): never {
    const isMarked = typeof query === 'string' && query.startsWith(PREPARED_MARKER);
    const config = isMarked ? { name: hash('sha256', query, 'base64url'), text: query } : query;
    return super.query(config as pg.QueryConfig, ...(otherArguments as [])) as never;
  }
}

/** The `dialectModule` that `markAsPrepared` requires. */
export const preparingDriver = { ...pg, Client: PreparingClient };
