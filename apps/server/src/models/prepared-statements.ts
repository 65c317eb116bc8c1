import pg from 'pg';

const PREPARED_MARKER = '/* prepared */';
/** Bounds PostgreSQL's memory, because a push has a statement for each combination of tables. */
export const MAX_PREPARED_STATEMENTS = 64;

/** Makes each connection parse `sql` once, and lets PostgreSQL reuse its plan. */
export function markAsPrepared(sql: string): string {
  return `${PREPARED_MARKER} ${sql}`;
}

/** pg prepares the statements that have a name, which Sequelize has no option to pass. */
class PreparingClient extends pg.Client {
  private readonly statementNames = new Map<string, string>();

  /** Undefined for a new statement once the connection holds MAX_PREPARED_STATEMENTS. */
  private assignStatementName(sql: string): string | undefined {
    const { size } = this.statementNames;
    if (size < MAX_PREPARED_STATEMENTS && !this.statementNames.has(sql)) {
      this.statementNames.set(sql, `statement${size}`);
    }
    return this.statementNames.get(sql);
  }

  // `never` satisfies every overload of the base method.
  override query(query: unknown, ...otherArguments: unknown[]): never {
    const isMarked = typeof query === 'string' && query.startsWith(PREPARED_MARKER);
    const config = isMarked ? { name: this.assignStatementName(query), text: query } : query;
    return super.query(config as pg.QueryConfig, ...(otherArguments as [])) as never;
  }
}

/** The `dialectModule` that `markAsPrepared` requires. */
export const preparingDriver = { ...pg, Client: PreparingClient };
